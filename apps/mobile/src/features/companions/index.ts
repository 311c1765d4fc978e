export { registerCompanionTasks } from './companion-tasks';
export { useCompanionSync } from './use-companion-sync';
