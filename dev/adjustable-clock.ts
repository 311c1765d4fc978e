import type { Clock } from '@pressure-log/core/time';

/** Runs at the speed of real time from the instant that it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(instant: number): void {
    this.offsetMs = instant - Date.now();
  }
}
