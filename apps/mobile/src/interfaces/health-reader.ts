/** A half-open interval of epoch milliseconds. */
export interface TimeInterval {
  startTime: number;
  endTime: number;
}

export interface HealthSample {
  time: number;
  value: number;
}

/** Each list is sorted oldest first. Hold it in memory only: it must reach no store, request or log. */
export interface HealthData {
  /** Time asleep. The intervals do not overlap, and one night can consist of several. */
  sleepIntervals: TimeInterval[];
  /** In milliseconds. SDNN (HealthKit) and RMSSD (Health Connect) are different statistics. */
  heartRateVariability: { method: 'sdnn' | 'rmssd'; samples: HealthSample[] };
  /** In beats per minute. */
  restingHeartRates: HealthSample[];
  /** Null if the platform has no headache records (Health Connect). `endTime` can equal `startTime`. */
  headaches: TimeInterval[] | null;
}

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

export interface HealthReader {
  /** Shows the system's prompt. HealthKit conceals a denial: it reports 'granted', and reads return empty lists. */
  requestAccess(): Promise<HealthAccess>;
  /** Shows no prompt. Returns null without access, and rejects if the read fails. */
  readHealthData(interval: TimeInterval): Promise<HealthData | null>;
}
