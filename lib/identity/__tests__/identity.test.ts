import { randomUUID } from 'node:crypto';

import { createIdentity } from '@/lib/identity/identity';
import { createFakeSecureStorage } from '@/test/fakes/secureStorage';

it('gives concurrent callers one id', async () => {
  const identity = createIdentity(createFakeSecureStorage(), randomUUID);

  const ids = await Promise.all([1, 2].map(() => identity.getOrCreateParticipantId()));

  expect(ids[0]).toBe(ids[1]);
});

it('keeps the stored id after a failed keychain read', async () => {
  const secureStorage = createFakeSecureStorage();
  await createIdentity(secureStorage, () => 'first').getOrCreateParticipantId();
  const identity = createIdentity(secureStorage, () => 'second');
  secureStorage.isLocked = true;
  await expect(identity.getOrCreateParticipantId()).rejects.toMatchObject({
    code: 'storage_failed',
  });

  secureStorage.isLocked = false;

  expect(await identity.getOrCreateParticipantId()).toBe('first');
});
