import type { Haptics } from '@/lib/device/haptics';

export const createHapticsStandIn = (): Haptics => ({
  playCount: () => console.debug('Haptic: count'),
  playSelection: () => console.debug('Haptic: selection'),
  playSuccess: () => console.debug('Haptic: success'),
});
