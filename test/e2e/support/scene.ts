import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Device } from '@/test/e2e/support/device';
import type { OpenDevice } from '@/test/e2e/support/fixtures';

/** Brings a device into one state of one screen, in any language, and waits until it shows. */
export type Scene = (openDevice: OpenDevice) => Promise<Device>;

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/** Sheets and springs have come to rest after this long. */
const ANIMATION_DURATION_MS = 900;

/** Every entry of the `scenes` export of every file in scenes/, named `<file>-<key>`. */
export const listScenes = (): [name: string, scene: Scene][] =>
  readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const { scenes } = createRequire(__filename)(path.join(SCENES_DIRECTORY, fileName));
    return Object.entries<Scene>(scenes).map(([key, scene]) => [
      `${path.parse(fileName).name}-${key}`,
      scene,
    ]);
  });

export const waitForAnimations = (device: Device): Promise<void> =>
  device.page.waitForTimeout(ANIMATION_DURATION_MS);
