import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the full path of the executable `name` on PATH, or exits with a one-line message. */
export function findExecutable(name: string): string {
  const result = spawnSync('which', [name], { encoding: 'utf8' });
  if (result.status !== 0) {
    exitWithMessage(`"${name}" is not on PATH. Install it first; the README lists what is needed.`);
  }
  return result.stdout.trim();
}

export async function requireFreePort(port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Free it, or set TWOFOLD_PORT to move all ports.`),
  );
  await once(server.close(), 'close');
}
