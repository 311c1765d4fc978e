export function PeriodLogScreen(): null {
  return null;
}
