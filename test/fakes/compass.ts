import type { Compass, CompassSample } from '@/lib/device/compass';

export interface FakeCompass extends Compass {
  hasMagnetometer: boolean;
  isRunning(): boolean;
  emitSample(sample: CompassSample): void;
}

export const createFakeCompass = (): FakeCompass => {
  const listeners = new Set<(sample: CompassSample) => void>();
  const fake: FakeCompass = {
    hasMagnetometer: true,
    isRunning: () => listeners.size > 0,
    emitSample: (sample) => listeners.forEach((listener) => listener(sample)),
    isAvailable: async () => fake.hasMagnetometer,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return fake;
};
