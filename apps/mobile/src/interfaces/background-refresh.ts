export type BackgroundRefresh = object;
