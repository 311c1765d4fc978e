export function MonthlyReviewScreen(): null {
  return null;
}

export function HealthDataSettingsRow(): null {
  return null;
}
