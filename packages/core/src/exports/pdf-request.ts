import { z } from 'zod';
import { VERDICTS } from '../counts';
import { entryFieldsSchema } from '../entries';
import { PRESSURE_UNITS } from '../pressure';
import { localDateSchema } from '../schema';
import { LANGUAGES } from '../settings';
import { toEpochDay } from '../time';

export const MAX_PDF_REQUEST_BYTES = 25 * 1024 * 1024;
const MAX_PERIOD_DAYS = 36_600;
const MAX_HOURS_PER_DAY = 48;

const pressureTenthsSchema = entryFieldsSchema.shape.pressure.unwrap().shape.tenths.nullable();
const countSchema = z.int().min(0);
const dayCountSchema = z.object({ unwellCount: countSchema, dayCount: countSchema });

const pdfEntrySchema = entryFieldsSchema
  .omit({ cell: true, createdAt: true, pressure: true, source: true, importOrigin: true })
  .extend({ pressureTenths: pressureTenthsSchema, badge: z.enum(['addedLater', 'imported']).nullable() });
export type PdfEntry = z.infer<typeof pdfEntrySchema>;

const pdfDaySchema = z.strictObject({
  date: localDateSchema,
  isDropDay: z.boolean().nullable(),
  hasCellChanged: z.boolean().describe('Whether the day before was in another grid cell'),
  hourlyTenths: z.array(pressureTenthsSchema).max(MAX_HOURS_PER_DAY),
});
export type PdfDay = z.infer<typeof pdfDaySchema>;

/** The body of `POST /exports`: what the document prints, and no coordinates or IDs. */
export const pdfRequestSchema = z.strictObject({
  period: z.strictObject({ startDate: localDateSchema, endDate: localDateSchema }).refine(({ startDate, endDate }) => {
    const dayOffset = toEpochDay(endDate) - toEpochDay(startDate);
    return dayOffset >= 0 && dayOffset < MAX_PERIOD_DAYS;
  }, `Expected 1 to ${MAX_PERIOD_DAYS} days from startDate to endDate`),
  language: z.enum(LANGUAGES),
  unit: z.enum(PRESSURE_UNITS),
  paperSize: z.enum(['A4', 'LETTER']),
  entries: z.array(pdfEntrySchema).describe('Oldest first'),
  days: z.array(pdfDaySchema).max(MAX_PERIOD_DAYS).describe('Consecutive, oldest first'),
  counts: z
    .object({
      startDate: localDateSchema,
      endDate: localDateSchema,
      dropDays: dayCountSchema,
      otherDays: dayCountSchema,
      windowDayCount: countSchema,
      loggedDayCount: countSchema,
      undeterminedDayCount: countSchema,
      lapseDayCount: countSchema,
      result: z.object({ pValue: z.number(), verdict: z.enum(VERDICTS) }).nullable(),
    })
    .nullable()
    .describe('Null if the pressure history could not be downloaded'),
});
export type PdfRequest = z.infer<typeof pdfRequestSchema>;
