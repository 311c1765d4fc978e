import { mergePeriodLists, periodSchema, upsertPeriod, type Period } from '@pressure-log/core/periods';
import { z } from 'zod';
import type { Services } from '../../services/services';
import type { StoredValue } from '../../storage/value-store';

type PeriodServices = Pick<Services, 'deviceValues'>;

export const PERIODS: StoredValue<readonly Period[]> = {
  store: 'deviceValues',
  key: 'periods',
  schema: z.array(periodSchema),
  defaultValue: [],
};

export function listPeriods({ deviceValues }: PeriodServices): readonly Period[] {
  return deviceValues.getValue(PERIODS);
}

export function mergePeriods({ deviceValues }: PeriodServices, incomingPeriods: readonly Period[]): Promise<void> {
  return deviceValues.updateValue(PERIODS, (periods) => mergePeriodLists(periods, incomingPeriods));
}

export function savePeriod({ deviceValues }: PeriodServices, period: Period): Promise<void> {
  return deviceValues.updateValue(PERIODS, (periods) => upsertPeriod(periods, period));
}

export function deletePeriod({ deviceValues }: PeriodServices, periodId: string): Promise<void> {
  return deviceValues.updateValue(PERIODS, (periods) => periods.filter(({ id }) => id !== periodId));
}
