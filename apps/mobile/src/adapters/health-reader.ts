import type { HealthReader } from '../interfaces/health-reader';

export function createHealthReader(): HealthReader {
  return {};
}
