import AsyncStorage from '@react-native-async-storage/async-storage';
import Joi from 'joi';

import { createPersistedStore, useStorageErrorStore } from '@/stores/createPersistedStore';

const startStore = async (key = 'count') => {
  const store = createPersistedStore({
    key,
    version: 1,
    schema: Joi.object({ count: Joi.number() }),
    initialState: { count: 0 },
  });
  await store.hydrate();
  return store;
};

const flushWrites = () => new Promise(setImmediate);

beforeEach(() => AsyncStorage.clear());

test('a change survives a restart', async () => {
  (await startStore()).setState({ count: 7 });
  await flushWrites();

  expect((await startStore()).getState()).toEqual({ count: 7 });
});

test('a corrupt store starts empty and leaves the other stores whole', async () => {
  (await startStore('other')).setState({ count: 7 });
  await flushWrites();
  await AsyncStorage.setItem('count', '{"version":1,');

  expect((await startStore()).getState()).toEqual({ count: 0 });
  expect((await startStore('other')).getState()).toEqual({ count: 7 });
});

test('a failed write is reported and the state stays in memory', async () => {
  const store = await startStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  store.setState({ count: 7 });
  await flushWrites();

  expect(useStorageErrorStore.getState().error).toEqual(new Error('disk full'));
  expect(store.getState()).toEqual({ count: 7 });
});
