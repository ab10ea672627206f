import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createCompass } from '@/lib/device/expo/compass';

jest.mock('expo-sensors', () => {
  const createSensor = () => {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener: (listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
  };
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const MAGNETIC_FIELD = { x: -14.1, y: -38.33, z: -25.52 };

const emitMeasurement = (sensor, vector) =>
  sensor.listeners.forEach((listener) => listener({ ...vector, timestamp: 1 }));

afterEach(() => {
  jest.restoreAllMocks();
  Accelerometer.listeners.clear();
  Magnetometer.listeners.clear();
});

describe('createCompass', () => {
  it('is unavailable without a magnetometer', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
    expect(await createCompass().isAvailable()).toBe(false);
  });

  it.each([
    ['android', { x: 0.1, y: 0.5, z: 0.866 }],
    ['ios', { x: -0.1, y: -0.5, z: -0.866 }],
  ])('reports the same acceleration for one pose on %s', (platform, measurement) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const listener = jest.fn();
    createCompass().subscribe(listener);
    emitMeasurement(Accelerometer, measurement);
    emitMeasurement(Magnetometer, MAGNETIC_FIELD);
    expect(listener.mock.calls).toEqual([
      [{ magneticField: MAGNETIC_FIELD, acceleration: { x: 0.1, y: 0.5, z: 0.866 } }],
    ]);
  });

  it('reports nothing before the first acceleration', () => {
    const listener = jest.fn();
    createCompass().subscribe(listener);
    emitMeasurement(Magnetometer, MAGNETIC_FIELD);
    expect(listener).not.toHaveBeenCalled();
  });

  it('stops both sensors on unsubscribe', () => {
    createCompass().subscribe(jest.fn())();
    expect([Accelerometer.listeners.size, Magnetometer.listeners.size]).toEqual([0, 0]);
  });
});
