// Exports the production entry for iOS and Android, prints each size, and fails if either bundle
// contains a module from dev/.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { repositoryRoot, toolEnvironment } from './environment';
import { exitWithMessage } from './prerequisites';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const exportDirectory = path.join(repositoryRoot, 'build/production');

function readJson<T>(name: string): T {
  return JSON.parse(readFileSync(path.join(exportDirectory, name), 'utf8'));
}

function formatSize(names: string[]): string {
  const sizes = [...new Set(names)].map((name) => statSync(path.join(exportDirectory, name)).size);
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    exportDirectory,
  ],
  { cwd: repositoryRoot, env: toolEnvironment, stdio: ['ignore', 'ignore', 'inherit'] },
);

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/lib/startApp.tsx')) {
    exitWithMessage(
      `The ${platform} source map does not list /lib/startApp.tsx; its path format has changed.`,
    );
  }
  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  if (devModules.length > 0)
    exitWithMessage(`The ${platform} bundle contains ${devModules.join(', ')}`);
  const assetNames = assets.map((asset) => asset.path);
  console.log(
    `${platform}: ${formatSize([bundle, ...assetNames])} (bytecode ${formatSize([bundle])}, assets ${formatSize(assetNames)})`,
  );
}
