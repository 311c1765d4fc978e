import { z } from 'zod';
import { isKnownTimeZone } from '../time';

const MAX_INSTANT = Date.UTC(3000, 0, 1);

export const instantSchema = z.int().min(0).max(MAX_INSTANT).describe('Epoch milliseconds');
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const timeZoneSchema = z.string().max(64).refine(isKnownTimeZone, 'Expected an IANA time zone');

/** Lower case only: PostgreSQL normalizes UUIDs, so another spelling would return as a different ID. */
export const idSchema = z.uuid().lowercase();

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function createTextSchema(maxCodePointCount: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxCodePointCount || countCodePoints(text) <= maxCodePointCount,
      `Expected at most ${maxCodePointCount} code points`,
    )
    .refine((text) => removeUnstorableCharacters(text) === text, 'Expected no NUL character or unpaired surrogate');
}
