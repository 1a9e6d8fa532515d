import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { PROJECT_ID } from '../project';
import { ports, repositoryRoot, toolEnvironment } from './environment';
import { findExecutable, requireFreePort } from './prerequisites';

const CONFIG_FILE = 'firebase.dev.json';

function writeEmulatorConfig(host: string): void {
  const loopback = '127.0.0.1';
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      tasks: { host: loopback, port: ports.tasks },
      eventarc: { host: loopback, port: ports.eventarc },
      hub: { host: loopback, port: ports.hub },
      logging: { host: loopback, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(repositoryRoot, CONFIG_FILE), JSON.stringify(config, null, 2));
}

async function buildFunctions(): Promise<void> {
  await build({
    absWorkingDir: repositoryRoot,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/build/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    // The emulator does not pass this process's environment on to functions.
    define: { 'process.env.TWOFOLD_PORT': JSON.stringify(String(ports.app)) },
  });
}

/** Runs the shell `command` while the emulators listen on `host`; resolves with its exit code. */
export async function runWithEmulators(command: string, host = '127.0.0.1'): Promise<number> {
  findExecutable('java');
  const firebaseCli = findExecutable('firebase');
  for (const port of Object.values(ports)) await requireFreePort(port, host);
  await buildFunctions();
  writeEmulatorConfig(host);

  const emulators = spawn(
    firebaseCli,
    [
      'emulators:exec',
      `--config=${CONFIG_FILE}`,
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
      `--log-verbosity=${process.env.EMULATOR_LOG_VERBOSITY ?? 'QUIET'}`,
      command,
    ],
    { cwd: repositoryRoot, env: toolEnvironment, stdio: 'inherit' },
  );
  // Ctrl-C reaches the whole process group. This process stays until the emulators have stopped.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => emulators.kill('SIGTERM'));
  const [exitCode] = await once(emulators, 'exit');
  return exitCode ?? 1;
}
