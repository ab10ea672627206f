import type { CompassSample, Vector3 } from '@/lib/device/compass';
import { normalizeAngle, toDegrees } from '@/lib/qibla/angles';

export const getMagnitude = ({ x, y, z }: Vector3): number => Math.hypot(x, y, z);

const getCrossProduct = (a: Vector3, b: Vector3): Vector3 => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

/** Degrees clockwise from magnetic north to the device's top edge, compensated for tilt. */
export const calculateMagneticHeading = ({
  magneticField,
  acceleration,
}: CompassSample): number => {
  const east = getCrossProduct(magneticField, acceleration);
  const north = getCrossProduct(acceleration, east);
  // `north` carries one more factor of the acceleration's magnitude than `east`.
  return normalizeAngle(toDegrees(Math.atan2(east.y * getMagnitude(acceleration), north.y)));
};
