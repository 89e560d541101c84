import { MINUTE_MS, type TimelapseFailure } from '@nightdome/contracts';
import { execa } from 'execa';
import { fitFrameSize, type FrameSize } from '../frames/scale-frame.ts';
import { createFileAtomically } from './file-access.ts';

export const BASE_FRAMES_PER_SECOND = 24;

const MAX_VIDEO_SIZE: FrameSize = { width: 1920, height: 1080 };
/** Larger frames are halved, down to this height, which keeps encoding cheaper than decoding. */
const MIN_REDUCED_HEIGHT_PX = 720;
/** Indexed by the number of encoder failures, whose usual cause is lack of memory. */
const RETRY_SCALES = [1, 2 / 3, 4 / 9];
/** One macroblock. */
const MIN_VIDEO_SIDE_PX = 16;
const FFMPEG_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_ERROR_OUTPUT_LENGTH = 500;

/** Main profile at level 4.1 plays on every iPhone. `stitchable` gives all segments equal headers. */
const H264_ARGUMENTS = [
  '-c:v libx264 -threads 1 -preset ultrafast -crf 22 -maxrate 8M -bufsize 16M -level:v 4.1',
  '-x264-params cabac=1:deblock=0,0:stitchable=1:keyint=30',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
].flatMap((line) => line.split(' '));

export class VideoEncoderError extends Error {
  override readonly name = 'VideoEncoderError';
  readonly code: TimelapseFailure;

  constructor(code: TimelapseFailure, message: string) {
    super(message);
    this.code = code;
  }
}

/** The even size of the timelapse for frames of `frameSize`. */
export function getVideoSize(frameSize: FrameSize, encoderFailureCount: number = 0): FrameSize {
  const height = Math.max(MIN_REDUCED_HEIGHT_PX, frameSize.height / 2);
  const fullSize = fitFrameSize(fitFrameSize(frameSize, { ...frameSize, height }), MAX_VIDEO_SIZE);
  const scale = RETRY_SCALES[Math.min(encoderFailureCount, RETRY_SCALES.length - 1)];
  const scaleSide = (sidePx: number): number =>
    Math.max(MIN_VIDEO_SIDE_PX, 2 * Math.floor((sidePx * scale) / 2));
  return { width: scaleSide(fullSize.width), height: scaleSide(fullSize.height) };
}

interface FfmpegJob {
  ffmpegPath: string;
  /** Input names are relative to this, so they need no escaping. */
  inputDirectory: string;
  outputPath: string;
}

function writeVideo(job: FfmpegJob, options: string[], input: string = ''): Promise<void> {
  return createFileAtomically(job.outputPath, async (temporaryPath) => {
    const result = await execa(
      job.ffmpegPath,
      ['-nostdin', '-v', 'error', '-xerror', ...options, '-f', 'mp4', temporaryPath],
      {
        cwd: job.inputDirectory,
        input,
        reject: false,
        timeout: FFMPEG_TIMEOUT_MS,
        killSignal: 'SIGKILL',
      },
    );
    if (result.code === 'ENOENT') {
      throw new VideoEncoderError('encoderMissing', `ffmpeg not found as "${job.ffmpegPath}"`);
    }
    if (result.failed) {
      const cause = result.signal ?? result.code ?? `exit code ${result.exitCode}`;
      const errorOutput = result.stderr?.slice(-MAX_ERROR_OUTPUT_LENGTH) ?? '';
      throw new VideoEncoderError(
        'encoderFailed',
        `ffmpeg failed with ${cause} ${errorOutput}`.trim(),
      );
    }
  });
}

/** Encodes raw YUV 4:2:0 files of one frame each. */
export function encodeVideo(job: FfmpegJob, fileNames: string[], size: FrameSize): Promise<void> {
  return writeVideo(job, [
    ...['-f', 'rawvideo', '-pixel_format', 'yuv420p', '-framerate', `${BASE_FRAMES_PER_SECOND}`],
    ...['-video_size', `${size.width}x${size.height}`, '-i', `concat:${fileNames.join('|')}`],
    ...H264_ARGUMENTS,
  ]);
}

/** Joins videos without re-encoding, `slowdown` times slower, with the index before the data. */
export function joinVideos(job: FfmpegJob, fileNames: string[], slowdown: number): Promise<void> {
  return writeVideo(
    job,
    [
      ...['-f', 'concat', '-safe', '0', '-protocol_whitelist', 'file,pipe', '-auto_convert', '0'],
      ...['-itsscale', `${slowdown}`, '-i', 'pipe:0', '-c', 'copy', '-movflags', '+faststart'],
    ],
    fileNames.map((fileName) => `file file:${fileName}\n`).join(''),
  );
}
