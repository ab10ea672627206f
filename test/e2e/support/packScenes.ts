import type { PackName } from '@/lib/content/types';
import type { DeviceOptions } from '@/test/e2e/support/device';
import type { Scene } from '@/test/e2e/support/scene';

const getPackPattern = (name: PackName): RegExp => new RegExp(`${name}[^/]*\\.pack`);

/** A screen whose pack never arrives. */
export const createLoadingScene =
  (name: PackName, options: DeviceOptions): Scene =>
  async (openDevice) => {
    const device = await openDevice({
      ...options,
      prepare: (context) => context.route(getPackPattern(name), () => undefined),
    });
    const skeletons = device.page.getByRole('progressbar', { name: device.t('common.loading') });
    await skeletons.filter({ visible: true }).first().waitFor();
    return device;
  };

/** A screen whose pack cannot be read. */
export const createLoadErrorScene =
  (name: PackName, options: DeviceOptions): Scene =>
  async (openDevice) => {
    const device = await openDevice({
      ...options,
      prepare: (context) => context.route(getPackPattern(name), (route) => route.abort()),
    });
    await device.getText(device.t('common.contentError.title')).first().waitFor();
    return device;
  };
