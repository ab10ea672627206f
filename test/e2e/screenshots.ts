import { LANGUAGES } from '@/lib/i18n/language';
import { PHONES } from '@/test/e2e/support/device';
import { test } from '@/test/e2e/support/fixtures';
import { listScenes, waitForAnimations } from '@/test/e2e/support/scene';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

for (const [name, scene] of listScenes()) {
  for (const phone of Object.keys(PHONES)) {
    for (const language of LANGUAGES) {
      test(`${name} ${phone}-${language}`, async ({ openDevice }) => {
        const device = await scene((options) => openDevice({ ...options, phone, language }));

        for (const colorScheme of ['light', 'dark']) {
          await device.page.emulateMedia({ colorScheme });
          await waitForAnimations(device);
          await device.page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${phone}-${language}-${colorScheme}/${name}.png`,
          });
        }
      });
    }
  }
}
