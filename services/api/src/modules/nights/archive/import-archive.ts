import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError, type ErrorCode } from '@nightdome/contracts';
import type { StorageContext } from '../../../context.ts';
import type { CameraRow } from '../../cameras/tables.ts';
import { isPlausibleTime } from '../../images/capture-time.ts';
import { ingestImage, recordSkippedImage } from '../../images/ingest-image.ts';
import type { ImageSkipReason } from '../../images/tables.ts';
import { ensureNight } from '../ensure-night.ts';
import { updateNight } from '../night-queries.ts';
import type { Archive, ArchiveFrame, SkippedFile } from './scan-archive.ts';

const SKIP_REASONS: Partial<Record<ErrorCode, ImageSkipReason>> = {
  NOT_AN_IMAGE: 'corrupt',
  IMAGE_CORRUPT: 'corrupt',
  IMAGE_TOO_LARGE: 'tooLarge',
};

export interface ImportResult {
  importedCount: number;
  /** Frames that the camera already had. */
  duplicateCount: number;
  skippedFiles: SkippedFile[];
}

async function importFrame(
  context: StorageContext,
  camera: CameraRow,
  frame: ArchiveFrame,
): Promise<'imported' | 'duplicate' | SkippedFile['reason']> {
  const bytes = await readFile(frame.filePath).catch(() => null);
  if (!bytes) return 'unreadable';
  try {
    const { isDuplicate } = await ingestImage(context, camera, {
      ...frame,
      bytes,
      // The length lets a complete copy follow a truncated one of the same name.
      senderKey:
        frame.timeSource === 'fileName'
          ? `${path.basename(frame.file)} ${bytes.length}`
          : undefined,
      isArchive: true,
    });
    return isDuplicate ? 'duplicate' : 'imported';
  } catch (error) {
    const refusal = error instanceof ApiError ? SKIP_REASONS[error.code] : undefined;
    if (!refusal) throw error;
    const reason = bytes.length === 0 ? 'empty' : refusal;
    recordSkippedImage(context, camera, frame, reason);
    return reason;
  }
}

/** Ingests `archive` night by night. `afterFrame` is awaited, so it can slow the import down. */
export async function importArchive(
  context: StorageContext,
  camera: CameraRow,
  archive: Archive,
  afterFrame: (doneCount: number, totalCount: number) => void | Promise<void>,
): Promise<ImportResult> {
  const result: ImportResult = {
    importedCount: 0,
    duplicateCount: 0,
    skippedFiles: [...archive.skippedFiles],
  };
  const frames: ArchiveFrame[] = [];
  for (const frame of archive.frames) {
    if (isPlausibleTime(context, frame.takenAtMs)) frames.push(frame);
    else result.skippedFiles.push({ file: frame.file, reason: 'implausibleTime' });
  }

  let index = 0;
  while (index < frames.length) {
    const night = ensureNight(context, camera, frames[index].takenAtMs);
    // The flag survives an interruption, so retention cannot purge half of a night.
    updateNight(context, night.id, { isImporting: true });
    do {
      const outcome = await importFrame(context, camera, frames[index]);
      if (outcome === 'imported') result.importedCount++;
      else if (outcome === 'duplicate') result.duplicateCount++;
      else result.skippedFiles.push({ file: frames[index].file, reason: outcome });
      await afterFrame(++index, frames.length);
    } while (index < frames.length && frames[index].takenAtMs < night.endMs);
    updateNight(context, night.id, { isImporting: false });
  }
  return result;
}
