import { DAY_MS, type Clock } from '@pressure-log/core/time';
import type * as HealthConnect from 'react-native-health-connect';
import type { HealthReader, TimeInterval } from '../../interfaces/health-reader';
import { mergeIntervals } from './intervals';

type Library = Pick<
  typeof HealthConnect,
  'getGrantedPermissions' | 'getSdkStatus' | 'initialize' | 'readRecords' | 'requestPermission'
>;

const RECORD_TYPES = ['SleepSession', 'HeartRateVariabilityRmssd', 'RestingHeartRate'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

/** HealthConnectClient.SDK_AVAILABLE */
const SDK_AVAILABLE = 3;
/** SleepSessionRecord.STAGE_TYPE_AWAKE, STAGE_TYPE_OUT_OF_BED and STAGE_TYPE_AWAKE_IN_BED */
const AWAKE_STAGES = [1, 3, 7];
/** What is always readable without READ_HEALTH_DATA_HISTORY. */
const DEFAULT_HISTORY_MS = 30 * DAY_MS;

function listAsleepIntervals(session: HealthConnect.RecordResult<'SleepSession'>): TimeInterval[] {
  const periods = session.stages?.length
    ? session.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage))
    : [session];
  return periods.map(({ startTime, endTime }) => ({ startTime: Date.parse(startTime), endTime: Date.parse(endTime) }));
}

export function createHealthConnectReader(library: Library, clock: Clock): HealthReader {
  async function initializeClient(): Promise<boolean> {
    return (await library.getSdkStatus()) === SDK_AVAILABLE && library.initialize();
  }

  async function listGrantedTypes(): Promise<RecordType[]> {
    const permissions = await library.getGrantedPermissions();
    return RECORD_TYPES.filter((type) => permissions.some(({ recordType }) => recordType === type));
  }

  async function readAllPages<T extends RecordType>(
    recordType: T,
    { startTime, endTime }: TimeInterval,
  ): Promise<HealthConnect.RecordResult<T>[]> {
    if (startTime >= endTime) return [];
    const timeRangeFilter = {
      operator: 'between',
      startTime: new Date(startTime).toISOString(),
      endTime: new Date(endTime).toISOString(),
    } as const;
    const records: HealthConnect.RecordResult<T>[] = [];
    let pageToken: string | undefined;
    do {
      const page = await library.readRecords(recordType, { timeRangeFilter, ascendingOrder: true, pageToken });
      records.push(...page.records);
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  }

  return {
    async requestAccess() {
      if (!(await initializeClient())) return 'unavailable';
      await library.requestPermission([
        ...RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType }) as const),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      return (await listGrantedTypes()).length > 0 ? 'granted' : 'denied';
    },

    async readHealthData(interval) {
      const grantedTypes = (await initializeClient()) ? await listGrantedTypes() : [];
      if (grantedTypes.length === 0) return null;

      async function readRecords<T extends RecordType>(recordType: T): Promise<HealthConnect.RecordResult<T>[]> {
        if (!grantedTypes.includes(recordType)) return [];
        try {
          return await readAllPages(recordType, interval);
        } catch (error) {
          // The library never lists the history permission as granted, so only a failed read reveals its absence.
          const startTime = clock.getTime() - DEFAULT_HISTORY_MS;
          if (interval.startTime >= startTime || (error as { code?: string }).code !== 'PERMISSION_ERROR') throw error;
          return readAllPages(recordType, { ...interval, startTime });
        }
      }

      const [sessions, variability, restingRates] = await Promise.all([
        readRecords('SleepSession'),
        readRecords('HeartRateVariabilityRmssd'),
        readRecords('RestingHeartRate'),
      ]);
      return {
        sleepIntervals: mergeIntervals(sessions.flatMap(listAsleepIntervals)),
        heartRateVariability: {
          method: 'rmssd',
          samples: variability.map((record) => ({
            time: Date.parse(record.time),
            value: record.heartRateVariabilityMillis,
          })),
        },
        restingHeartRates: restingRates.map((record) => ({
          time: Date.parse(record.time),
          value: record.beatsPerMinute,
        })),
        headaches: null,
      };
    },
  };
}
