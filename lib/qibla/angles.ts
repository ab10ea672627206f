export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Maps `degrees` into [0, 360). */
export const normalizeAngle = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The shortest rotation from `from` to `to`, in [-180, 180). Positive is clockwise. */
export const getShortestRotation = (from: number, to: number): number =>
  normalizeAngle(to - from + 180) - 180;
