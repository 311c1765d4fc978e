export function GraphScreen(): null {
  return null;
}
