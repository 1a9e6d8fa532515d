import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

/** Extracts with the system's `unzip`, which fails on a malformed archive or a wrong checksum. */
export function extractZip(zipPath) {
  const directory = mkdtempSync(`${zipPath}-`);
  execFileSync('unzip', ['-q', zipPath, '-d', directory]);
  const readBytes = (file) => readFileSync(join(directory, file));
  const readText = (file) => readBytes(file).toString();
  const files = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(directory, join(parentPath, name)))
    .sort();
  return {
    directory,
    readBytes,
    readText,
    readJson: (file) => JSON.parse(readText(file)),
    listFiles: (prefix = '') => files.filter((file) => file.startsWith(prefix)),
  };
}
