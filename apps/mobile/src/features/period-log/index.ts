export { listPeriods, mergePeriods } from './period-store';
export { PeriodLogScreen } from './PeriodLogScreen';
export { usePeriods } from './use-periods';
