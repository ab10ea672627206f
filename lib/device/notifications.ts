export type NotificationGroupId = 'prayer' | 'dua';

export interface NotificationGroup {
  id: NotificationGroupId;
  /** Translated name of the group's channel in Android's notification settings. */
  name: string;
}

export interface PlannedNotification {
  /** Unique within the group, and the same each time the same event is planned. */
  key: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  triggerAt: number;
  /** The route that a tap opens. */
  path: string;
}

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Takes the group because Android shows no prompt until a channel exists. */
  requestPermission(group: NotificationGroup): Promise<NotificationPermission>;
  /**
   * Makes `planned` the group's only pending notifications. Calls run in order. Past triggers,
   * duplicate keys and triggers beyond the group's limit are dropped. Without permission the group
   * is left empty.
   */
  replaceGroup(group: NotificationGroup, planned: readonly PlannedNotification[]): Promise<void>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
