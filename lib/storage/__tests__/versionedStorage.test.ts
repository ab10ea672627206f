import Joi from 'joi';

import { createVersionedStorage } from '@/lib/storage/versionedStorage';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';

const createCountStorage = (storage) =>
  createVersionedStorage({ storage, key: 'count', version: 1, schema: Joi.number() });

test('a written value is read back by a new instance', async () => {
  const storage = createFakeKeyValueStorage();
  await createCountStorage(storage).write(33);

  expect(await createCountStorage(storage).read()).toBe(33);
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['the wrong shape', '{"version":1,"value":"33"}'],
  ['an unknown version', '{"version":9,"value":33}'],
  ['no record', 'null'],
])('a value with %s is set aside and other keys stay', async (_cause, text) => {
  const storage = createFakeKeyValueStorage({ count: text, other: 'kept' });

  expect(await createCountStorage(storage).read()).toBeNull();
  expect(Object.fromEntries(storage.items)).toEqual({ 'count.corrupt': text, other: 'kept' });
});

test('a failed read rejects instead of reporting an absent value', async () => {
  const storage = createFakeKeyValueStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('disk I/O error'));

  await expect(createCountStorage(storage).read()).rejects.toThrow('disk I/O error');
});

test('queued writes collapse into the latest value', async () => {
  const storage = createFakeKeyValueStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const countStorage = createCountStorage(storage);

  await Promise.all([1, 2, 3].map(countStorage.write));

  expect(setItem.mock.calls).toEqual([['count', '{"version":1,"value":3}']]);
});

test('a write after a removal is kept', async () => {
  const countStorage = createCountStorage(createFakeKeyValueStorage());

  await Promise.all([countStorage.write(1), countStorage.remove(), countStorage.write(2)]);

  expect(await countStorage.read()).toBe(2);
});

test('a failed write does not block the next one', async () => {
  const storage = createFakeKeyValueStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const countStorage = createCountStorage(storage);

  await expect(countStorage.write(1)).rejects.toThrow('disk full');
  await countStorage.write(2);

  expect(await countStorage.read()).toBe(2);
});
