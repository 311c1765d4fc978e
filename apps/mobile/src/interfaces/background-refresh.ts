export interface BackgroundRefresh {
  /** Runs `task` about hourly, at the system's discretion, also while the app is closed. Call it once per process. */
  registerTask(task: () => Promise<void>): void;
}
