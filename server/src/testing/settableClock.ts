import type { Clock } from '../platform/clock';

/** A morning in digging season. */
export const TEST_TIME = '2026-10-15T16:00:00.000Z';

/** A clock that stands still until it is moved. */
export class SettableClock implements Clock {
  private time: number;

  constructor(time: Date | string = TEST_TIME) {
    this.time = new Date(time).getTime();
  }

  now(): Date {
    return new Date(this.time);
  }

  set(time: Date | string): void {
    this.time = new Date(time).getTime();
  }

  advance(milliseconds: number): void {
    this.time += milliseconds;
  }
}
