import type { Printer } from '../../apps/mobile/src/interfaces/printer';

export function createFakePrinter(): Printer {
  return {};
}
