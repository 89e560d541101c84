import { SECOND_MS, type Clock } from '@nightdome/contracts';
import type { FrameSource } from '../hardware.ts';
import { readRawVideo, type FrameSize } from './raw-video.ts';
import { createRtspInput, type FfmpegInput } from './rtsp-input.ts';

/** A longer interval between two frames is a pause of the stream, not an exposure. */
const MAX_FRAME_INTERVAL_MS = 2 * SECOND_MS;

export interface FfmpegSourceOptions extends FrameSize {
  /** A V4L2 device, an RTSP address or a video file. */
  input: string;
  /** Inserted before `-i`. */
  extraArguments: string[];
  clock: Clock;
}

function createInput({ input, extraArguments, width, height }: FfmpegSourceOptions): FfmpegInput {
  if (/^rtsps?:/i.test(input)) return createRtspInput(input, extraArguments);
  const formatArguments = input.startsWith('/dev/')
    ? ['-f', 'v4l2', '-video_size', `${width}x${height}`]
    : ['-re'];
  return { inputArguments: [...formatArguments, ...extraArguments, '-i', input] };
}

function buildArguments(inputArguments: string[], { width, height }: FrameSize): string[] {
  const size = `${width}:${height}`;
  const filters = [
    `scale=${size}:force_original_aspect_ratio=decrease:force_divisible_by=2:out_color_matrix=bt601`,
    'format=yuvj420p',
    `pad=${size}:-1:-1`,
  ];
  return [
    ['-nostdin', '-v', 'error'],
    inputArguments,
    ['-an', '-vf', filters.join(',')],
    ['-fps_mode', 'passthrough', '-f', 'rawvideo', 'pipe:1'],
  ].flat();
}

/** A USB or IP camera. It meters by itself, and an exposure is taken to end at its arrival. */
export function createFfmpegSource(options: FfmpegSourceOptions): FrameSource {
  const { inputArguments, stdinText } = createInput(options);
  const ffmpegArguments = buildArguments(inputArguments, options);
  return {
    isExposureAdjustable: false,
    async *streamSubframes(_exposure, signal) {
      let previousEndMs = Infinity;
      const images = readRawVideo('ffmpeg', ffmpegArguments, options, signal, stdinText);
      for await (const image of images) {
        const endMs = options.clock.getTimeMs();
        const startMs = Math.min(endMs - 1, Math.max(previousEndMs, endMs - MAX_FRAME_INTERVAL_MS));
        previousEndMs = endMs;
        yield { image, startMs, endMs, exposure: null };
      }
    },
  };
}
