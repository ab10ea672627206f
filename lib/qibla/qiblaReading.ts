import type { CompassSample, Vector3 } from '@/lib/device/compass';
import { getShortestRotation } from '@/lib/qibla/angles';
import { calculateMagneticHeading, getMagnitude } from '@/lib/qibla/heading';
import type { QiblaTarget } from '@/lib/qibla/qiblaTarget';

/** The weight of a new sample in the low-pass filter. */
const SMOOTHING_FACTOR = 0.25;
// Each state is harder to leave than to enter, so that noise at a limit does not make it flicker.
const ALIGNMENT_DEGREES = { enter: 3, exit: 6 };
const FIELD_DEVIATION_RATIO = { enter: 0.3, exit: 0.2 };
/** A nearly upright device has no horizontal direction for its top edge. */
const TILT_COSINE = { enter: 0.35, exit: 0.45 };

export type QiblaState = 'turning' | 'aligned' | 'tilted' | 'uncalibrated';

export interface QiblaReading {
  state: QiblaState;
  /** From true north, and continuous: after 359 comes 360, so an animated dial never spins. */
  heading: number;
  /** Degrees left to turn. Positive is to the right. */
  rotation: number;
  filteredSample: CompassSample;
}

const smoothVector = (previous: Vector3, next: Vector3): Vector3 => ({
  x: previous.x + SMOOTHING_FACTOR * (next.x - previous.x),
  y: previous.y + SMOOTHING_FACTOR * (next.y - previous.y),
  z: previous.z + SMOOTHING_FACTOR * (next.z - previous.z),
});

const smoothSample = (previous: CompassSample, next: CompassSample): CompassSample => ({
  magneticField: smoothVector(previous.magneticField, next.magneticField),
  acceleration: smoothVector(previous.acceleration, next.acceleration),
});

const classifySample = (
  target: QiblaTarget,
  { magneticField, acceleration }: CompassSample,
  rotation: number,
  previousState: QiblaState | undefined,
): QiblaState => {
  const getEdge = (state: QiblaState): 'enter' | 'exit' =>
    previousState === state ? 'exit' : 'enter';
  // expo-sensors reports no accuracy, so an implausible field strength stands in for it.
  const deviation = Math.abs(getMagnitude(magneticField) / target.fieldStrength - 1);
  if (deviation > FIELD_DEVIATION_RATIO[getEdge('uncalibrated')]) return 'uncalibrated';
  if (acceleration.z < TILT_COSINE[getEdge('tilted')] * getMagnitude(acceleration)) return 'tilted';
  return Math.abs(rotation) <= ALIGNMENT_DEGREES[getEdge('aligned')] ? 'aligned' : 'turning';
};

/** Folds `sample` into `previous`, which is absent for the first sample. */
export const updateQiblaReading = (
  target: QiblaTarget,
  sample: CompassSample,
  previous?: QiblaReading,
): QiblaReading => {
  const filteredSample = previous ? smoothSample(previous.filteredSample, sample) : sample;
  const trueHeading = calculateMagneticHeading(filteredSample) + target.declination;
  const previousHeading = previous?.heading ?? 0;
  const rotation = getShortestRotation(trueHeading, target.bearing);
  return {
    // Unfiltered strength: averaging vectors shortens them during a quick turn.
    state: classifySample(
      target,
      { ...filteredSample, magneticField: sample.magneticField },
      rotation,
      previous?.state,
    ),
    heading: previousHeading + getShortestRotation(previousHeading, trueHeading),
    rotation,
    filteredSample,
  };
};
