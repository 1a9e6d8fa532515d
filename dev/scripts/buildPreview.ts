// Exports the dev entry as a production-mode browser bundle for end-to-end tests and benchmarks.
import { spawnSync } from 'node:child_process';

import { previewDirectory, repositoryRoot, toolEnvironment } from './environment';

const { status } = spawnSync(
  'expo',
  ['export', '--platform', 'web', '--output-dir', previewDirectory, 'dev'],
  { cwd: repositoryRoot, env: toolEnvironment, stdio: ['ignore', 'ignore', 'inherit'] },
);
process.exit(status ?? 1);
