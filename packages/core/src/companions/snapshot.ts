/** What the watch and the widgets draw. `npm run check:native` compares the Swift and Kotlin models with it. */
import { z } from 'zod';
import { instantSchema } from '../schema';

export const SNAPSHOT_FORMAT_VERSION = 1;
export const SNAPSHOT_HOUR_COUNT = 48;

/** Each text is in the user's language, unit, time zone and clock format. */
export const snapshotHourSchema = z
  .strictObject({
    startTime: instantSchema,
    endTime: instantSchema,
    timeText: z.string(),
    /** Without the unit. */
    valueText: z.string(),
    /** An arrow. It and `trendText` are empty if the trend is unknown. */
    trendSymbol: z.string(),
    trendText: z.string(),
    /** The next drop as of this hour. It is also the spoken summary of the graph. */
    outlookText: z.string(),
    /** The height on the graph, from 0 at `minimumText` to 1 at `maximumText`. Null for a missing hour. */
    level: z.number().min(0).max(1).nullable(),
    isInDrop: z.boolean(),
  })
  .meta({ title: 'SnapshotHour' });
export type SnapshotHour = z.infer<typeof snapshotHourSchema>;

export const pressureSnapshotSchema = z
  .strictObject({
    formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
    locationName: z.string(),
    unit: z.string(),
    hasWidgetGraph: z.boolean(),
    /** From this instant the values are greyed and `updatedText` is shown. */
    staleTime: instantSchema,
    updatedText: z.string(),
    minimumText: z.string(),
    maximumText: z.string(),
    /** Consecutive hours, from the one in which the snapshot was created. */
    hours: z.array(snapshotHourSchema).length(SNAPSHOT_HOUR_COUNT),
  })
  .meta({ title: 'PressureSnapshot' });
export type PressureSnapshot = z.infer<typeof pressureSnapshotSchema>;
