import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { MAX_ENTRY_COUNT, MAX_TOTAL_LENGTH, OfflineCache } from '../OfflineCache';

const getStorage = () => createAsyncStorage('offline-cache');

function createCacheWithEntries(entryCount: number, data: unknown = 'value') {
  const cache = new OfflineCache('1.0.0');
  for (let index = 0; index < entryCount; index++) {
    cache.saveEntry('user-1', `key-${index}`, { savedAtMs: index, data });
  }
  return cache;
}

async function loadCache(appVersion = '1.0.0') {
  const cache = new OfflineCache(appVersion);
  await cache.load('user-1');
  return cache;
}

test('the oldest entry is evicted beyond the entry limit', async () => {
  createCacheWithEntries(MAX_ENTRY_COUNT + 1);
  const cache = await loadCache();
  expect([cache.getEntry('key-0')?.data, cache.getEntry('key-1')?.data]).toEqual([undefined, 'value']);
});

test('the stored text stays within the length limit', async () => {
  createCacheWithEntries(12, 'x'.repeat(MAX_TOTAL_LENGTH / 10));
  expect(await getStorage().getAllKeys()).toHaveLength(9);
});

test('entries of another app version are deleted', async () => {
  createCacheWithEntries(1);
  await loadCache('1.1.0');
  expect(await getStorage().getAllKeys()).toEqual([]);
});

test.each(['', '{"userId":', 'null', '[]', '{"userId":"user-1"}'])(
  'the corrupt entry %p is deleted and the others are kept',
  async text => {
    createCacheWithEntries(1);
    await getStorage().setItem('corrupt', text);
    await loadCache();
    expect(await getStorage().getAllKeys()).toEqual(['key-0']);
  },
);

test('an unreadable storage gives an empty cache', async () => {
  createCacheWithEntries(1);
  jest.spyOn(getStorage(), 'getMany').mockRejectedValue(new Error('database disk image is malformed'));
  expect((await loadCache()).getEntry('key-0')).toBeUndefined();
});

test('an entry stays in memory when the disk is full', () => {
  jest.spyOn(getStorage(), 'setItem').mockRejectedValue(new Error('database or disk is full'));
  expect(createCacheWithEntries(1).getEntry('key-0')?.data).toBe('value');
});
