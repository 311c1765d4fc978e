export { CountDaysScreen } from './CountDaysScreen';
export { PressureStatus } from './PressureStatus';
export { describeCounts, describeMedicationUse } from './report-text';
export { ReportScreen } from './ReportScreen';
export { useCounts, type Counts } from './use-counts';
