/**
 * A queue file is one line of JSON followed by a JPEG. Its name is
 * `<time of the frame in ms>.<checksum of the content>.<kind>`.
 */
import { createHash } from 'node:crypto';
import type { Detection, ImageUpload } from '@nightdome/contracts';

export type Upload =
  | { kind: 'image'; metadata: ImageUpload; jpeg: Uint8Array }
  | { kind: 'detection'; metadata: Detection; jpeg: Uint8Array };

export interface QueueFile {
  name: string;
  kind: Upload['kind'];
  frameTimeMs: number;
  sizeBytes: number;
}

const FILE_NAME_PATTERN = /^(-?\d+)\.[0-9a-f]{16}\.(image|detection)$/;

function computeChecksum(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

export function encodeUpload(upload: Upload): { file: QueueFile; content: Buffer } {
  const { kind, metadata, jpeg } = upload;
  const content = Buffer.concat([Buffer.from(`${JSON.stringify(metadata)}\n`), jpeg]);
  const frameTimeMs = Date.parse(kind === 'image' ? metadata.takenAt : metadata.frameTakenAt);
  const name = `${frameTimeMs}.${computeChecksum(content)}.${kind}`;
  return { file: { name, kind, frameTimeMs, sizeBytes: content.length }, content };
}

/** Returns null when `content` does not match the checksum in the name of `file`. */
export function decodeUpload({ name, kind }: QueueFile, content: Buffer): Upload | null {
  if (name.split('.')[1] !== computeChecksum(content)) return null;
  const lineEndIndex = content.indexOf('\n');
  const metadata = JSON.parse(content.toString('utf8', 0, lineEndIndex));
  return { kind, metadata, jpeg: content.subarray(lineEndIndex + 1) };
}

/** Returns null for a file that is not part of the queue, such as an unfinished write. */
export function parseQueueFileName(name: string, sizeBytes: number): QueueFile | null {
  const match = FILE_NAME_PATTERN.exec(name);
  if (!match) return null;
  return { name, kind: match[2] as Upload['kind'], frameTimeMs: Number(match[1]), sizeBytes };
}
