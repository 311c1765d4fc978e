import type { PressureSnapshot, WatchTap } from '@pressure-log/core/companions';

/** The connection to the watch app, its complication and the widgets. */
export interface WatchBridge {
  /** Null removes the snapshot. */
  publishSnapshot(snapshot: PressureSnapshot | null): Promise<void>;
  /** Returns the taps that reached this phone and are unconfirmed, in any order and possibly repeated. */
  listTaps(): Promise<WatchTap[]>;
  /** Removes the taps from the phone's inbox and the watch's queue. Call it only once their entries are stored. */
  confirmTaps(tapIds: string[]): Promise<void>;
  /** Calls `listener` whenever a tap arrives, for the lifetime of the process. */
  addTapListener(listener: () => void): void;
}
