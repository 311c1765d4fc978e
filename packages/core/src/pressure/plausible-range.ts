import { z } from 'zod';
import { toPressureTenths } from './units';

export const MIN_PLAUSIBLE_HECTOPASCALS = 200;
export const MAX_PLAUSIBLE_HECTOPASCALS = 1200;

export const pressureTenthsSchema = z
  .int()
  .min(toPressureTenths(MIN_PLAUSIBLE_HECTOPASCALS))
  .max(toPressureTenths(MAX_PLAUSIBLE_HECTOPASCALS));
