import { createMediaCache } from '../media-cache.ts';

const LIMITS = { maxEntryCount: 100, maxSizeBytes: 1000 };

function createMemoryStore(initialEntries = []) {
  const entries = new Map(initialEntries.map((entry) => [entry.key, entry]));
  return {
    entries,
    listEntries: async () => [...entries.values()],
    downloadEntry: jest.fn(async (key) => {
      entries.set(key, { key, sizeBytes: 300, storedAtMs: 0 });
      return 300;
    }),
    openEntry: async (key) => (entries.has(key) ? { uri: `local:${key}`, release() {} } : null),
    removeEntry: async (key) => void entries.delete(key),
    clear: async () => entries.clear(),
  };
}

it('stays within its size limit over 8 hours of live images, and keeps what is in use', async () => {
  const store = createMemoryStore();
  const cache = createMediaCache(store, LIMITS);
  for (let index = 0; index < 960; index++) {
    await cache.openMedia('thumbnail', 'url');
    await cache.openMedia(`frame-${index}`, 'url');
  }
  expect([...store.entries.keys()]).toEqual(['thumbnail', 'frame-958', 'frame-959']);
  expect(store.downloadEntry).toHaveBeenCalledTimes(961);
});

it('evicts the oldest file of a previous run', async () => {
  const store = createMemoryStore([
    { key: 'newer', sizeBytes: 500, storedAtMs: 2 },
    { key: 'older', sizeBytes: 500, storedAtMs: 1 },
  ]);
  await createMediaCache(store, LIMITS).openMedia('frame', 'url');
  expect([...store.entries.keys()]).toEqual(['newer', 'frame']);
});

it('shares one download between concurrent requests, and retries after a failure', async () => {
  const store = createMemoryStore();
  const cache = createMediaCache(store, LIMITS);
  store.downloadEntry.mockRejectedValueOnce(new Error('Connection reset'));
  await expect(cache.openMedia('frame', 'url')).rejects.toThrow('Connection reset');
  const handles = await Promise.all([
    cache.openMedia('frame', 'url'),
    cache.openMedia('frame', 'url'),
  ]);
  expect(handles.map(({ uri }) => uri)).toEqual(['local:frame', 'local:frame']);
  expect(store.downloadEntry).toHaveBeenCalledTimes(2);
});

it('discards a download that completes after the cache was cleared', async () => {
  const store = createMemoryStore();
  const cache = createMediaCache(store, LIMITS);
  store.downloadEntry.mockImplementationOnce(async (key) => {
    await cache.clear();
    return store.downloadEntry(key);
  });
  await expect(cache.openMedia('frame', 'url')).rejects.toThrow('removed');
  expect(store.entries.size).toBe(0);
});
