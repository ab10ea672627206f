import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Compass, Vector3 } from '@/lib/device/compass';

const UPDATE_INTERVAL_MS = 50;

export const createCompass = (): Compass => ({
  isAvailable: async () =>
    (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync()),

  subscribe: (listener) => {
    // iOS reports gravity itself, Android the reaction to it.
    const sign = Platform.OS === 'ios' ? -1 : 1;
    let acceleration: Vector3 | undefined;

    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        acceleration = { x: sign * x, y: sign * y, z: sign * z };
      }),
      Magnetometer.addListener(({ x, y, z }) => {
        if (acceleration) listener({ magneticField: { x, y, z }, acceleration });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
});
