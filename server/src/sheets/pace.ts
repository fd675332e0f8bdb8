import { setImmediate } from 'node:timers/promises';
import type { Work } from '@dahlia/domain/sheets/table';

const TURN_MS = 20;

/** Runs long work in short turns, between which other requests are answered. */
export async function inTurns<Result>(work: Work<Result>): Promise<Result> {
  for (;;) {
    const end = performance.now() + TURN_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < end);
    await setImmediate();
  }
}
