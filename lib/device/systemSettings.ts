export interface SystemSettings {
  /** True on Android 12 and later, where punctual notifications need a permission of their own. */
  hasExactAlarmSetting: boolean;
  openAppSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}
