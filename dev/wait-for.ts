import { setTimeout as sleep } from 'node:timers/promises';

/** Asks until the answer is truthy, and returns it. */
export async function waitFor<Value>(
  what: string,
  timeoutMs: number,
  ask: () => Promise<Value | false | undefined>,
): Promise<Value> {
  const deadline = AbortSignal.timeout(timeoutMs);
  while (!deadline.aborted) {
    const value = await ask();
    if (value) return value;
    await sleep(50);
  }
  throw new Error(`Waited ${timeoutMs / 1000} s for ${what}.`);
}
