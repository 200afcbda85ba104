import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

async function listRows() {
  const storage = createAsyncStorage('tuppence');
  return Object.values(await storage.getMany(await storage.getAllKeys()));
}

it('returns null for a missing key', async () => {
  expect(await createStorage().getItem('missing')).toBeNull();
});

it('keeps nothing of a longer earlier value', async () => {
  const storage = createStorage();
  await storage.setItem('state', 'order'.repeat(100));

  await storage.setItem('state', '{"gift":"🎁"}');

  expect(await storage.getItem('state')).toBe('{"gift":"🎁"}');
});

it('stores a 10 MB value in rows under 2 MB', async () => {
  await createStorage().setItem('state', 'x'.repeat(10_000_000));

  const rowLengths = (await listRows()).map(row => row.length);

  expect(Math.max(...rowLengths)).toBeLessThan(2_000_000);
});

it('does not split a surrogate pair between rows', async () => {
  await createStorage().setItem('state', '🎁'.repeat(9));

  const characters = (await listRows()).flatMap(row => [...row]);

  expect(characters).toEqual(Array(9).fill('🎁'));
});

it('keeps the newer value when an older write is slower', async () => {
  const nativeStorage = createAsyncStorage('tuppence');
  const setMany = nativeStorage.setMany.bind(nativeStorage);
  jest.spyOn(nativeStorage, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(setImmediate);
    await setMany(entries);
  });
  const storage = createStorage();

  await Promise.all([
    storage.setItem('state', 'signed in'),
    storage.setItem('state', 'signed out'),
  ]);

  expect(await storage.getItem('state')).toBe('signed out');
});

it('accepts a write after one that failed', async () => {
  jest
    .spyOn(createAsyncStorage('tuppence'), 'setMany')
    .mockRejectedValueOnce(new Error('disk is full'));
  const storage = createStorage();
  await expect(storage.setItem('state', 'first')).rejects.toThrow();

  await storage.setItem('state', 'second');

  expect(await storage.getItem('state')).toBe('second');
});
