import { z } from 'zod';
import type { ByteRange } from './downloader';

/** The names that an index file uses for a field. */
export interface IndexKey {
  parameter: string;
  level: string;
}

const ecmwfLineSchema = z.object({
  param: z.string(),
  levtype: z.string(),
  _offset: z.int().nonnegative(),
  _length: z.int().positive(),
});

/** Searches lines of the form `number:offset:d=YYYYMMDDHH:parameter:level:time:`. Returns null without a match. */
export function findGfsRange(indexText: string, { parameter, level }: IndexKey): ByteRange | null {
  const lines = [...indexText.matchAll(/^[\d.]+:(\d+):d=\d+:([^:\n]*):([^:\n]*):/gm)];
  const lineIndex = lines.findIndex((line) => line[2] === parameter && line[3] === level);
  if (lineIndex === -1) return null;
  const [offset, ...laterOffsets] = lines.slice(lineIndex).map((line) => Number(line[1])) as [number, ...number[]];
  const endOffset = laterOffsets.find((laterOffset) => laterOffset > offset);
  return { offset, length: endOffset === undefined ? null : endOffset - offset };
}

function parseEcmwfLine(line: string): z.infer<typeof ecmwfLineSchema> | null {
  try {
    return ecmwfLineSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

/** Searches lines that each hold a JSON object, and skips malformed ones. Returns null without a match. */
export function findEcmwfRange(indexText: string, { parameter, level }: IndexKey): ByteRange | null {
  for (const line of indexText.split('\n')) {
    const entry = parseEcmwfLine(line);
    if (entry?.param === parameter && entry.levtype === level) return { offset: entry._offset, length: entry._length };
  }
  return null;
}
