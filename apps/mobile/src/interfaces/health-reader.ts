export type HealthReader = object;
