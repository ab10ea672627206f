import { calculateQiblaTarget, isNearKaaba } from '@/lib/qibla/qiblaTarget';
import { getBundledCity } from '@/test/support/cities';

const getTarget = (cityName) =>
  calculateQiblaTarget(getBundledCity(cityName), new Date('2027-01-15'));

describe('calculateQiblaTarget', () => {
  it.each([
    ['İstanbul', '151.6', '6.1'],
    ['Ankara', '160.1', '6.2'],
    ['Van', '191.2', '6.1'],
    ['Berlin', '136.7', '5.2'],
    ['London', '119.0', '1.3'],
    ['New York City', '58.5', '-12.5'],
  ])('gives %s a bearing of %s and a declination of %s', (cityName, bearing, declination) => {
    const target = getTarget(cityName);
    expect([target.bearing.toFixed(1), target.declination.toFixed(1)]).toEqual([
      bearing,
      declination,
    ]);
  });

  it('gives the field strength in microtesla', () => {
    expect(getTarget('İstanbul').fieldStrength).toBeCloseTo(48.2, 1);
  });
});

describe('isNearKaaba', () => {
  it('holds for Mecca and not for Jeddah', () => {
    expect(isNearKaaba({ lat: 21.42664, lon: 39.82563 })).toBe(true);
    expect(isNearKaaba({ lat: 21.49012, lon: 39.18624 })).toBe(false);
  });
});
