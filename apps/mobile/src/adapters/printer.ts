import type { Printer } from '../interfaces/printer';

export function createPrinter(): Printer {
  return {};
}
