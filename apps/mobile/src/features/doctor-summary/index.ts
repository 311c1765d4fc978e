export function DoctorSummaryScreen(): null {
  return null;
}
