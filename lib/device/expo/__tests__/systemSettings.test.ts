import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createSystemSettings } from '@/lib/device/expo/systemSettings';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.halka' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe('createSystemSettings', () => {
  it.each([
    ['android', 30, false],
    ['android', 31, true],
    ['ios', '31.0', false],
  ])('on %s %s has hasExactAlarmSetting=%s', (platform, version, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    expect(createSystemSettings().hasExactAlarmSetting).toBe(expected);
  });

  it("opens the app's own exact alarm page", async () => {
    await createSystemSettings().openExactAlarmSettings();
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:org.example.halka' },
    );
  });

  it("opens the app's settings page", async () => {
    await createSystemSettings().openAppSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
