export type Barometer = object;
