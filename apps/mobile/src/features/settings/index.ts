export function SettingsScreen(): null {
  return null;
}

export function AboutScreen(): null {
  return null;
}
