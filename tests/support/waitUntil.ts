import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `assertion` until it stops throwing; after `timeoutMs`, throws its last error. */
export async function waitUntil(assertion, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
