import { LANGUAGES } from '@/lib/i18n/language';
import { PHONES } from '@/test/e2e/support/device';
import { test } from '@/test/e2e/support/fixtures';
import { listScenes, waitForAnimations } from '@/test/e2e/support/scene';

for (const [name, scene] of listScenes()) {
  for (const phone of Object.keys(PHONES)) {
    for (const language of LANGUAGES) {
      for (const colorScheme of ['light', 'dark']) {
        const variant = `${phone}-${language}-${colorScheme}`;

        test(`${name} ${variant}`, async ({ openDevice }) => {
          const device = await scene((options) =>
            openDevice({ ...options, phone, language, colorScheme }),
          );
          await waitForAnimations(device);
          await device.page.screenshot({ path: `screenshots/${variant}/${name}.png` });
        });
      }
    }
  }
}
