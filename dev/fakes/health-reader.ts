import type { HealthReader } from '../../apps/mobile/src/interfaces/health-reader';

export function createFakeHealthReader(): HealthReader {
  return {};
}
