import type { Locator } from '@playwright/test';

import type { Device } from '@/test/e2e/support/device';
import { createRoom, type ApiMember } from '@/test/e2e/support/rooms';

/** A room for the catalogue's tevhid. */
export const createZikirRoom = (target: number, fields: object = {}): Promise<ApiMember> =>
  createRoom({
    title: 'Perşembe tevhidi',
    type: 'zikir',
    zikirText: 'لَا إِلَٰهَ إِلَّا اللَّهُ',
    target,
    ...fields,
  });

export const getCountButton = (device: Device): Locator => device.getButton(/^(Count|Say)\. /);

export const tapCounter = (device: Device, tapCount: number): Promise<void> =>
  getCountButton(device).click({ clickCount: tapCount });
