import type { Compass } from '@/lib/device/compass';

export const createCompassStandIn = (): Compass => ({
  isAvailable: async () => localStorage.getItem('previewCompass') !== 'absent',
  subscribe: (listener) => {
    const sample = {
      magneticField: { x: -21, y: -13, z: -41 },
      acceleration: { x: 0, y: 0, z: 1 },
    };
    const timer = setInterval(() => listener(sample), 50);
    return () => clearInterval(timer);
  },
});
