import { createFlatSample } from '@/dev/standIns/compassSample';
import type { Compass } from '@/lib/device/compass';
import { calculateQiblaTarget } from '@/lib/qibla/qiblaTarget';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

/**
 * Driven from the browser console or an end-to-end test through `localStorage.previewCompass`:
 * 'absent' (set it before the screen opens), 'uncalibrated', 'tilted', 'aligned', or the degrees
 * that remain to turn right. The left and right arrow keys turn the device.
 */
const STORAGE_KEY = 'previewCompass';
const DEFAULT_ROTATION = '24';
const UPDATE_INTERVAL_MS = 50;
const KEY_ROTATIONS: Record<string, number> = { ArrowLeft: 4, ArrowRight: -4 };

const readSetting = (): string => localStorage.getItem(STORAGE_KEY) ?? DEFAULT_ROTATION;

const readRotation = (): number => Number(readSetting()) || 0;

const handleKeyDown = ({ key }: KeyboardEvent): void => {
  const change = KEY_ROTATIONS[key];
  if (change) localStorage.setItem(STORAGE_KEY, String(readRotation() + change));
};

export const createCompassStandIn = (): Compass => ({
  isAvailable: async () => readSetting() !== 'absent',
  subscribe: (listener) => {
    const { city } = usePrayerSettingsStore.getState();
    if (!city) throw new Error('The compass stand-in needs a city for its magnetic field');
    const { bearing, declination, fieldStrength } = calculateQiblaTarget(city, new Date());

    const timer = setInterval(() => {
      const strength = readSetting() === 'uncalibrated' ? 2 * fieldStrength : fieldStrength;
      const sample = createFlatSample(bearing - declination - readRotation(), strength);
      listener(
        readSetting() === 'tilted' ? { ...sample, acceleration: { x: 0, y: 1, z: 0.2 } } : sample,
      );
    }, UPDATE_INTERVAL_MS);
    window.addEventListener('keydown', handleKeyDown);
    return () => {
      clearInterval(timer);
      window.removeEventListener('keydown', handleKeyDown);
    };
  },
});
