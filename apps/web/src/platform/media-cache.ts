import { createMediaCache, type MediaEntry } from '@nightdome/mobile/platform/media-cache.ts';
import { openDB, type DBSchema } from 'idb';
import { downloadBlob } from './download-blob.ts';

interface MediaSchema extends DBSchema {
  media: { key: string; value: MediaEntry & { blob: Blob } };
}

// IndexedDB, unlike the Cache API, is also available on plain HTTP origins.
const database = openDB<MediaSchema>('nightdome', 1, {
  upgrade: (connection) => void connection.createObjectStore('media', { keyPath: 'key' }),
});

export const browserMediaCache = createMediaCache({
  listEntries: async () => (await database).getAll('media'),

  async downloadEntry(key, url) {
    const blob = await downloadBlob(url);
    await (
      await database
    ).put('media', { key, blob, sizeBytes: blob.size, storedAtMs: Date.now() });
    return blob.size;
  },

  async openEntry(key) {
    const entry = await (await database).get('media', key);
    if (!entry) return null;
    const uri = URL.createObjectURL(entry.blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  removeEntry: async (key) => (await database).delete('media', key),
  clear: async () => (await database).clear('media'),
});
