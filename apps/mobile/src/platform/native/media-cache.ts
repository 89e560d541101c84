import { CachesDirectoryPath, exists, mkdir, moveFile, readDir } from '@dr.pogodin/react-native-fs';
import { createMediaCache } from '../media-cache.ts';
import { downloadToPath, removePath } from './files.ts';

const MEDIA_DIRECTORY = `${CachesDirectoryPath}/media`;

/** Escapes with "=" because image loaders would decode "%" in a file URI. */
function getEntryPath(key: string): string {
  return `${MEDIA_DIRECTORY}/${encodeURIComponent(key).replaceAll('%', '=')}`;
}

export const nativeMediaCache = createMediaCache({
  async listEntries() {
    await mkdir(MEDIA_DIRECTORY);
    return (await readDir(MEDIA_DIRECTORY)).map(({ name, size, mtime }) => ({
      key: decodeURIComponent(name.replaceAll('=', '%')),
      sizeBytes: size,
      storedAtMs: mtime?.getTime() ?? 0,
    }));
  },

  async downloadEntry(key, url) {
    const temporaryPath = getEntryPath(`${key}.partial`);
    await mkdir(MEDIA_DIRECTORY);
    try {
      const sizeBytes = await downloadToPath(url, temporaryPath);
      await moveFile(temporaryPath, getEntryPath(key));
      return sizeBytes;
    } finally {
      await removePath(temporaryPath);
    }
  },

  async openEntry(key) {
    const path = getEntryPath(key);
    return (await exists(path)) ? { uri: `file://${path}`, release: () => undefined } : null;
  },

  removeEntry: (key) => removePath(getEntryPath(key)),
  clear: () => removePath(MEDIA_DIRECTORY),
});
