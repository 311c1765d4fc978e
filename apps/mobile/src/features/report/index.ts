export function ReportScreen(): null {
  return null;
}

export function CountDaysScreen(): null {
  return null;
}
