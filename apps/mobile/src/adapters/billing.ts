import type { Billing } from '../interfaces/billing';

export function createBilling(): Billing {
  return {};
}
