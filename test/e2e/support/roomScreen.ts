import type { Locator } from '@playwright/test';

import type { Device, DeviceOptions } from '@/test/e2e/support/device';
import type { OpenDevice } from '@/test/e2e/support/fixtures';
import { joinRoom, type ApiMember } from '@/test/e2e/support/rooms';

const FIRST_NAMES =
  'Zeynep İsmail Elif Ömer Hatice Yusuf Fatma Ali Esra Kerem Sena Bilal Merve Mustafa Emine Hasan Rabia Hüseyin Meryem İbrahim'.split(
    ' ',
  );

/** Joins up to 200 members in a fixed order: "Zeynep A.", "İsmail A.", and so on to "İbrahim J.". */
export const joinMembers = async (code: string, memberCount: number): Promise<ApiMember[]> => {
  const members: ApiMember[] = [];
  for (let index = 0; index < memberCount; index++) {
    const initial = 'ABCDEFGHIJ'[Math.floor(index / FIRST_NAMES.length)];
    members.push(await joinRoom(code, `${FIRST_NAMES[index % FIRST_NAMES.length]} ${initial}.`));
  }
  return members;
};

export const createRange = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

/** `member` takes `indexes` in one write, and finishes `doneIndexes`. */
export const arrangeTasks = async (
  member: ApiMember,
  indexes: number[],
  doneIndexes: number[] = [],
): Promise<void> => {
  await member.write('tasks/claim-batch', { indexes });
  for (const index of doneIndexes) await member.write(`tasks/${index}/complete`);
};

/** Opens the room on the phone of `member`. */
export const openRoom = async (
  openDevice: OpenDevice,
  member: ApiMember,
  options?: DeviceOptions,
): Promise<Device> => {
  const path = `/(tabs)/(rooms)/room/${member.roomId}`;
  const device = await openDevice({ ...member.deviceOptions, path, ...options });
  await device.getButton(device.t('room.menu.open')).waitFor();
  return device;
};

/**
 * Takes the device offline once its socket is connected, which a member who joins after the room
 * was opened shows by appearing. The dropped socket then brings up the offline strip at once.
 */
export const disconnectDevice = async (device: Device, code: string): Promise<void> => {
  await joinRoom(code, 'Selim');
  await device.getButton('Selim').waitFor();
  await device.setOffline(true);
  await device.getText(device.t('common.offline')).waitFor();
};

export const getSheet = (device: Device, title: string): Locator =>
  device.page.getByRole('dialog', { name: title, exact: true });

export const pressInSheet = (device: Device, title: string, name: string | RegExp): Promise<void> =>
  getSheet(device, title).getByRole('button', { name, exact: true }).click();

export const chooseMenuAction = async (device: Device, name: string): Promise<void> => {
  await device.getButton(device.t('room.menu.open')).click();
  await device.getButton(name).click();
};

export const selectRoomTab = (device: Device, name: string): Promise<void> =>
  device.page.getByRole('tab', { name, exact: true }).click();

/** Makes the keychain's stand-in hang or throw, which leaves the rooms in that `loadStatus`. */
export const blockKeychain = (loadStatus: 'loading' | 'failed'): DeviceOptions => ({
  prepare: (context) =>
    context.addInitScript((status) => {
      const { getItem } = Storage.prototype;
      Object.assign(Storage.prototype, {
        getItem(this: Storage, key: string) {
          if (!key.startsWith('secure:')) return getItem.call(this, key);
          if (status === 'failed') throw new Error(`Cannot read ${key}`);
          return new Promise(() => undefined);
        },
      });
    }, loadStatus),
});
