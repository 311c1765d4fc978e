export { HealthDataSettingsRow } from './HealthDataSettingsRow';
export { MonthlyReviewScreen } from './MonthlyReviewScreen';
