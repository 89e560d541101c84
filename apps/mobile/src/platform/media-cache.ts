import { LRUCache } from 'lru-cache';

/** A displayable local copy. `release` frees the memory behind `uri`. */
export interface MediaHandle {
  uri: string;
  release(): void;
}

export interface MediaCache {
  /** Opens the copy stored under `key`, downloading `url` first if there is none. */
  openMedia(key: string, url: string): Promise<MediaHandle>;
  clear(): Promise<void>;
}

export interface MediaEntry {
  key: string;
  sizeBytes: number;
  storedAtMs: number;
}

/** A platform's persistent file storage. */
export interface MediaStore {
  listEntries(): Promise<MediaEntry[]>;
  /** Stores the complete file or nothing, and resolves to its size in bytes. */
  downloadEntry(key: string, url: string): Promise<number>;
  /** Resolves to null if the system has purged the file. */
  openEntry(key: string): Promise<MediaHandle | null>;
  removeEntry(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface MediaCacheLimits {
  maxEntryCount: number;
  maxSizeBytes: number;
}

const DEFAULT_LIMITS: MediaCacheLimits = { maxEntryCount: 3000, maxSizeBytes: 150 * 1024 * 1024 };

/** Adds least-recently-used eviction and download deduplication to `store`. */
export function createMediaCache(
  store: MediaStore,
  limits: MediaCacheLimits = DEFAULT_LIMITS,
): MediaCache {
  const downloads = new Map<string, Promise<void>>();
  let indexPromise: Promise<LRUCache<string, number>> | undefined;

  async function loadIndex(): Promise<LRUCache<string, number>> {
    const index = new LRUCache<string, number>({
      max: limits.maxEntryCount,
      maxSize: limits.maxSizeBytes,
      sizeCalculation: (sizeBytes) => Math.max(1, sizeBytes),
      dispose: (_sizeBytes, key, reason) => {
        // A file that cannot be removed now is listed, and evicted, again at the next start.
        if (reason === 'evict') store.removeEntry(key).catch(() => undefined);
      },
    });
    const entries = await store.listEntries();
    entries.sort((first, second) => first.storedAtMs - second.storedAtMs);
    for (const { key, sizeBytes } of entries) index.set(key, sizeBytes);
    return index;
  }

  async function downloadMedia(
    key: string,
    url: string,
    requestIndex: Promise<LRUCache<string, number>>,
  ): Promise<void> {
    const sizeBytes = await store.downloadEntry(key, url);
    // A download that outlives clear() belongs to the previous user.
    if (requestIndex === indexPromise) (await requestIndex).set(key, sizeBytes);
    else await store.removeEntry(key);
  }

  return {
    async openMedia(key, url) {
      const requestIndex = (indexPromise ??= loadIndex());
      const storedHandle = await store.openEntry(key);
      if (storedHandle) {
        // Marks the entry as recently used, without delaying the first image until the index loads.
        void requestIndex.then((index) => index.get(key));
        return storedHandle;
      }
      await requestIndex;
      if (!downloads.has(key)) {
        downloads.set(
          key,
          downloadMedia(key, url, requestIndex).finally(() => downloads.delete(key)),
        );
      }
      await downloads.get(key);
      const handle = await store.openEntry(key);
      if (handle === null) throw new Error(`Media entry ${key} was removed during its download`);
      return handle;
    },

    async clear() {
      indexPromise = store.clear().then(loadIndex);
      await indexPromise;
    },
  };
}
