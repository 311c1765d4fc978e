export { AccountScreen } from './AccountScreen';
export { AccountSettingsRow } from './AccountSettingsRow';
export { KeepLogsSafeCard } from './KeepLogsSafeCard';
export { useAutomaticSync } from './use-automatic-sync';
