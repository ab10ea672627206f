export interface BackgroundTasks {
  /**
   * Asks the system to call `run` about once a day. Call it at module scope: a background launch
   * mounts no component.
   */
  registerDailyTask(taskName: string, run: () => Promise<void>): Promise<void>;
}
