import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { QiblaFinder } from '@/components/prayer/QiblaFinder';
import { createFlatSample } from '@/dev/standIns/compassSample';
import { getBundledCity } from '@/test/support/cities';
import { createFakeServices, createWrapper } from '@/test/support/renderWithServices';

/** İstanbul's bearing of 151.6° less its declination of 6.1°. */
const ALIGNED_HEADING = 145.5;

const renderQibla = async ({ hasMagnetometer = true } = {}) => {
  const services = createFakeServices();
  services.compass.hasMagnetometer = hasMagnetometer;
  const city = getBundledCity('İstanbul');
  jest.useFakeTimers({ now: Date.parse('2027-01-15') });
  renderRouter(
    { index: () => <QiblaFinder city={city} />, other: () => null },
    { wrapper: createWrapper(services) },
  );
  await act(async () => {});
  return services;
};

const holdSample = (compass, sample) =>
  act(() => {
    for (let index = 0; index < 40; index += 1) compass.emitSample(sample);
  });

describe('QiblaFinder', () => {
  it.each([
    [-24, 'Turn 24° to your right'],
    [40, 'Turn 40° to your left'],
    [0, 'You are facing the qibla'],
  ])('at %d° from the qibla says "%s"', async (offset, expectedText) => {
    const { compass } = await renderQibla();
    holdSample(compass, createFlatSample(ALIGNED_HEADING + offset));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('plays one haptic each time the needle arrives', async () => {
    const { compass, haptics } = await renderQibla();
    for (const offset of [0, 1, 30, 0]) {
      holdSample(compass, createFlatSample(ALIGNED_HEADING + offset));
    }
    expect(haptics.playSuccess).toHaveBeenCalledTimes(2);
  });

  it('tells a screen reader when the needle arrives', async () => {
    const { compass } = await renderQibla();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    holdSample(compass, createFlatSample(ALIGNED_HEADING + 30));
    holdSample(compass, createFlatSample(ALIGNED_HEADING));
    expect(announce.mock.calls).toEqual([['You are facing the qibla']]);
  });

  it('asks for a figure eight in a disturbed field', async () => {
    const { compass } = await renderQibla();
    holdSample(compass, createFlatSample(ALIGNED_HEADING, 95));
    expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
  });

  it('gives only the bearing without a magnetometer', async () => {
    const { compass } = await renderQibla({ hasMagnetometer: false });
    expect(screen.getByText('Turn until you face 151.6° from north.')).toBeOnTheScreen();
    expect(compass.isRunning()).toBe(false);
  });

  it('runs the sensors only while the screen is in view', async () => {
    const { compass } = await renderQibla();
    act(() => router.push('/other'));
    expect(compass.isRunning()).toBe(false);
    await act(async () => router.back());
    expect(compass.isRunning()).toBe(true);
  });
});
