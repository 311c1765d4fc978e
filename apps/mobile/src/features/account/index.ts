export function AccountScreen(): null {
  return null;
}

export function AccountSettingsRow(): null {
  return null;
}

export function KeepLogsSafeCard(): null {
  return null;
}

export { useAutomaticSync } from './use-automatic-sync';
