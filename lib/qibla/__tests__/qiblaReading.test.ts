import { calculateMagneticHeading } from '@/lib/qibla/heading';
import { updateQiblaReading } from '@/lib/qibla/qiblaReading';
import { calculateQiblaTarget } from '@/lib/qibla/qiblaTarget';
import { createFlatSample } from '@/dev/standIns/compassSample';

const TARGET = { bearing: 150, declination: 0, fieldStrength: 50 };

/** Feeds each sample until the filter has settled, and returns the last reading. */
const settleReading = (samples, target = TARGET) =>
  samples
    .flatMap((sample) => Array(40).fill(sample))
    .reduce((previous, sample) => updateQiblaReading(target, sample, previous), undefined);

const settleHeadings = (...headings) =>
  settleReading(headings.map((heading) => createFlatSample(heading)));

describe('calculateMagneticHeading', () => {
  const magneticField = { x: -14.1, y: -38.33, z: -25.52 };

  it('compensates for tilt', () => {
    const acceleration = { x: 0, y: 0.5, z: 0.866 };
    expect(calculateMagneticHeading({ magneticField, acceleration })).toBeCloseTo(145.4, 1);
  });

  it('reads the same field differently on a flat device', () => {
    const acceleration = { x: 0, y: 0, z: 1 };
    expect(calculateMagneticHeading({ magneticField, acceleration })).toBeCloseTo(159.8, 1);
  });

  it("ignores the acceleration's magnitude", () => {
    const acceleration = { x: 0, y: 1, z: 1.732 };
    expect(calculateMagneticHeading({ magneticField, acceleration })).toBeCloseTo(145.4, 1);
  });
});

describe('updateQiblaReading', () => {
  it('is aligned in New York at magnetic heading 70.9', () => {
    const target = calculateQiblaTarget({ lat: 40.71427, lon: -74.00597 }, new Date('2027-01-15'));
    const reading = settleReading([createFlatSample(70.9)], target);
    expect(reading.state).toBe('aligned');
    expect(Math.abs(reading.rotation)).toBeLessThan(0.1);
  });

  it.each([
    [126, 24],
    [174, -24],
    [340, 170],
  ])('takes the shorter way from heading %d', (heading, expectedRotation) => {
    expect(settleHeadings(heading).rotation).toBeCloseTo(expectedRotation);
  });

  it('keeps the heading continuous across north', () => {
    expect(settleHeadings(170, 300, 359, 1).heading).toBeCloseTo(361);
  });

  it('damps a single noisy sample', () => {
    const reading = updateQiblaReading(TARGET, createFlatSample(110), settleHeadings(100));
    expect(reading.heading).toBeCloseTo(102.5, 1);
  });

  it('stays aligned at a distance that does not count as arriving', () => {
    expect(settleHeadings(145).state).toBe('turning');
    expect(settleHeadings(150, 145).state).toBe('aligned');
    expect(settleHeadings(150, 143).state).toBe('turning');
  });

  it.each([20, 90])('asks for calibration at %d µT, even when facing the qibla', (strength) => {
    expect(settleReading([createFlatSample(150, strength)]).state).toBe('uncalibrated');
  });

  it('recovers once the field strength is plausible again', () => {
    expect(settleReading([createFlatSample(150, 90), createFlatSample(150)]).state).toBe('aligned');
  });

  it('reports an upright device', () => {
    const sample = { ...createFlatSample(150), acceleration: { x: 0, y: 1, z: 0.1 } };
    expect(settleReading([sample]).state).toBe('tilted');
  });
});
