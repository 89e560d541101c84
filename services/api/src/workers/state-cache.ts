/**
 * The running state of cameras inside a worker thread: files under `state/` behind a write-back
 * cache of bounded size. After a crash, a state is at most `CHECKPOINT_INTERVAL` uses old.
 */
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { LRUCache } from 'lru-cache';
import { replaceFileSync } from '../modules/media/media-files.ts';
import { getWorkerSettings } from './worker-settings.ts';

const CHECKPOINT_INTERVAL = 20;

/** An object whose `exportState` returns plain data and typed arrays. */
interface Stateful {
  exportState(): unknown;
}

interface CacheEntry {
  value: Stateful;
  byteCount: number;
  unsavedUseCount: number;
}

let cache: LRUCache<string, CacheEntry> | undefined;

function getCache(): LRUCache<string, CacheEntry> {
  cache ??= new LRUCache({
    maxSize: getWorkerSettings().workerCacheMb * 2 ** 20,
    sizeCalculation: ({ byteCount }) => Math.min(byteCount, getCache().maxSize),
    disposeAfter(entry, stateKey, reason) {
      if (reason === 'evict' && entry.unsavedUseCount > 0) saveEntry(stateKey, entry);
    },
  });
  return cache;
}

/** Absolute path for `stateKey`, which is `<cameraId>/<name>`. */
export function getStatePath(stateKey: string): string {
  return path.join(getWorkerSettings().dataDirectory, 'state', stateKey);
}

function saveEntry(stateKey: string, entry: CacheEntry): void {
  const bytes = serialize(entry.value.exportState());
  const filePath = getStatePath(stateKey);
  mkdirSync(path.dirname(filePath), { recursive: true });
  replaceFileSync(getWorkerSettings().dataDirectory, filePath, bytes);
  entry.byteCount = bytes.length;
  entry.unsavedUseCount = 0;
}

/** State is derived from the frames, so a missing or damaged file only means a fresh start. */
function readState(stateKey: string): { state: unknown; byteCount: number } {
  try {
    const bytes = readFileSync(getStatePath(stateKey));
    return { state: deserialize(bytes), byteCount: bytes.length };
  } catch {
    return { state: undefined, byteCount: 0 };
  }
}

/**
 * Runs `operation` on the object stored under `stateKey`. `restoreValue` builds it from its
 * exported state, or from undefined at first. Calling `requestCheckpoint` saves it when `operation`
 * ends. If `operation` throws, the object reverts to its last checkpoint.
 */
export async function updateState<State, Value extends Stateful, Result>(
  stateKey: string,
  restoreValue: (state: State | undefined) => Value,
  operation: (value: Value, requestCheckpoint: () => void) => Promise<Result> | Result,
): Promise<Result> {
  let entry = getCache().get(stateKey);
  getCache().delete(stateKey);
  if (!entry) {
    const { state, byteCount } = readState(stateKey);
    entry = { value: restoreValue(state as State | undefined), byteCount, unsavedUseCount: 0 };
  }
  let needsCheckpoint = entry.byteCount === 0 || ++entry.unsavedUseCount >= CHECKPOINT_INTERVAL;
  const result = await operation(entry.value as Value, () => (needsCheckpoint = true));
  if (needsCheckpoint) saveEntry(stateKey, entry);
  getCache().set(stateKey, entry);
  return result;
}

export function saveCachedStates(): void {
  for (const [stateKey, entry] of getCache().entries()) {
    if (entry.unsavedUseCount > 0) saveEntry(stateKey, entry);
  }
}

/** Deletes the state at `keyPrefix` and all states and files below it, in memory and on disk. */
export function deleteStates(keyPrefix: string): void {
  for (const stateKey of [...getCache().keys()]) {
    if (`${stateKey}/`.startsWith(`${keyPrefix}/`)) getCache().delete(stateKey);
  }
  rmSync(getStatePath(keyPrefix), { recursive: true, force: true });
}
