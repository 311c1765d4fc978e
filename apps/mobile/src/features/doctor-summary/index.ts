export { DoctorSummaryScreen } from './DoctorSummaryScreen';
