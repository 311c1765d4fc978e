export function WarningScreen(): null {
  return null;
}
