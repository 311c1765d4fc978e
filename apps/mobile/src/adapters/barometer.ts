import { MAX_PLAUSIBLE_HECTOPASCALS, MIN_PLAUSIBLE_HECTOPASCALS, toPressureTenths } from '@pressure-log/core/pressure';
import type { Barometer } from '../interfaces/barometer';
import type { Spec } from './specs/NativeBarometer';

const SAMPLE_TIMEOUT_MS = 5000;

export function createBarometer(nativeModule: Spec): Barometer {
  return {
    async readPressureTenths() {
      // iOS resolves nil as undefined, and an emulator's sensor can report 0.
      const hectopascals = (await nativeModule.readHectopascals(SAMPLE_TIMEOUT_MS).catch(() => null)) ?? NaN;
      const isPlausible = hectopascals >= MIN_PLAUSIBLE_HECTOPASCALS && hectopascals <= MAX_PLAUSIBLE_HECTOPASCALS;
      return isPlausible ? toPressureTenths(hectopascals) : null;
    },
  };
}
