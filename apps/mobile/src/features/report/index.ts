export { CountDaysScreen } from './CountDaysScreen';
export { LabeledBar } from './LabeledBar';
export { PressureStatus } from './PressureStatus';
export { describeCounts, describeMedicationUse } from './report-text';
export { ReportScreen } from './ReportScreen';
export { ShareBar } from './ShareBar';
export { useCounts, type Counts } from './use-counts';
