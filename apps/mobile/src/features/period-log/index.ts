export { listPeriods, mergePeriods, usePeriods } from './period-store';
export { PeriodLogScreen } from './PeriodLogScreen';
