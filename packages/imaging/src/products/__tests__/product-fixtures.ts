import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { encodeJpeg } from '../../frames/index.ts';

export function createTestDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "nightdome's products-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** A grey sky with a star every 12 rows from (10, 10) on, moved `shiftPx` to the right. */
export function createSkyFrame({
  width = 200,
  height = 150,
  level = 56,
  hasStars = true,
  shiftPx = 0,
} = {}) {
  const pixels = new Uint8Array(width * height * 3).fill(level);
  for (let y = 10; hasStars && y < height - 10; y += 12) {
    const offset = (y * width + ((y + shiftPx) % width)) * 3;
    pixels.fill(255, offset, offset + 6).fill(255, offset + width * 3, offset + width * 3 + 6);
  }
  return { width, height, channelCount: 3, pixels };
}

export function createSkyJpeg(options) {
  return encodeJpeg(createSkyFrame(options));
}

export function probeVideo(filePath) {
  const options = '-v error -count_frames -show_streams -of json'.split(' ');
  const [stream] = JSON.parse(execFileSync('ffprobe', [...options, filePath])).streams;
  return { ...stream, frameCount: Number(stream.nb_read_frames) };
}

/** Each frame of the video as grey pixels. */
export function decodeVideo(filePath, width = 200, height = 150) {
  const options = '-v error -pix_fmt gray -f rawvideo -'.split(' ');
  const data = execFileSync('ffmpeg', ['-i', filePath, ...options], { maxBuffer: Infinity });
  return Array.from({ length: data.length / (width * height) }, (_value, index) =>
    data.subarray(index * width * height, (index + 1) * width * height),
  );
}

/** An ffmpeg that is killed after a partial write whenever it encodes at `fatalSize`. */
export function createFailingEncoder(directory, fatalSize) {
  const filePath = path.join(directory, 'failing-ffmpeg');
  const script = `#!/bin/sh
case "$*" in *"-video_size ${fatalSize} "*)
  for output; do :; done
  printf partial > "$output"
  kill -9 $$
esac
exec ffmpeg "$@"
`;
  writeFileSync(filePath, script, { mode: 0o755 });
  return filePath;
}
