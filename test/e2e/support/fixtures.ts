import { test as baseTest, expect } from '@playwright/test';

import { launchDevice, type Device, type DeviceOptions } from '@/test/e2e/support/device';

export type OpenDevice = (options?: DeviceOptions) => Promise<Device>;

/** `openDevice` launches a phone. An uncaught error on any of them fails the test. */
export const test = baseTest.extend<{ openDevice: OpenDevice }>({
  openDevice: async ({ browser }, provideFixture) => {
    const devices: Device[] = [];
    const uncaughtErrors: string[] = [];

    await provideFixture(async (options = {}) => {
      const device = await launchDevice(browser, {
        ...options,
        prepare: (context) => {
          context.on('weberror', (error) => uncaughtErrors.push(String(error.error().stack)));
          return options.prepare?.(context);
        },
      });
      devices.push(device);
      return device;
    });

    await Promise.all(devices.map((device) => device.context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
