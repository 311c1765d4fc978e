export function PeriodLogScreen(): null {
  return null;
}

export { listPeriods, mergePeriods, usePeriods } from './period-store';
