import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '@/test/e2e/support/fixtures';
import { listScenes, waitForAnimations } from '@/test/e2e/support/scene';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Rules about the browser's document and its keyboard scrolling, which a phone does not have. */
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

for (const [name, scene] of listScenes()) {
  test(`${name} meets WCAG AA`, async ({ openDevice }) => {
    const device = await scene(openDevice);
    await waitForAnimations(device);

    const { violations } = await new AxeBuilder({ page: device.page })
      .withTags(WCAG_TAGS)
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();

    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
    expect(findings).toEqual([]);
  });
}
