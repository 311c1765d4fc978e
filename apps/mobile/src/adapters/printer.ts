import type { Printer } from '../interfaces/printer';
import type { Spec } from './specs/NativePrinter';

export function createPrinter(nativeModule: Spec): Printer {
  return { printImage: ({ pngBase64, name }) => nativeModule.printImage(pngBase64, name) };
}
