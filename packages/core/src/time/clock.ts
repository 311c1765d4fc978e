export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
