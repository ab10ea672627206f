import type { CompassSample } from '@/lib/device/compass';
import { toRadians } from '@/lib/qibla/angles';

/** What a device lying face up reads at `magneticHeading`, in a field of `strength` microtesla. */
export const createFlatSample = (magneticHeading: number, strength = 50): CompassSample => ({
  magneticField: {
    x: -0.6 * strength * Math.sin(toRadians(magneticHeading)),
    y: 0.6 * strength * Math.cos(toRadians(magneticHeading)),
    z: -0.8 * strength,
  },
  acceleration: { x: 0, y: 0, z: 1 },
});
