export type WatchBridge = object;
