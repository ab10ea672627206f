/** Device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  /** Microtesla. */
  magneticField: Vector3;
  /** In g, pointing away from the ground: (0, 0, 1) for a device lying face up. */
  acceleration: Vector3;
}

export interface Compass {
  isAvailable(): Promise<boolean>;
  /** Starts the sensors. The returned function stops them. */
  subscribe(listener: (sample: CompassSample) => void): () => void;
}
