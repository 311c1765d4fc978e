import type { Billing } from '../../apps/mobile/src/interfaces/billing';

export function createFakeBilling(): Billing {
  return {};
}
