import { CAPTURE_SETTING_RANGES, MINUTE_MS, SECOND_MS, type Clock } from '@nightdome/contracts';
import type { Exposure, FrameSource } from '../hardware.ts';
import { readRawVideo, type FrameSize } from './raw-video.ts';
import { openMetadataPipe, type FrameMetadata } from './rpicam-metadata.ts';

/** rpicam-vid pads the rows of its YUV output unless the width is a multiple of this. */
export const RPICAM_WIDTH_MULTIPLE_PX = 128;
const MAX_FRAME_RATE_HZ = 30;
/** No frame rate makes daylight exposures contiguous, so a low one keeps the board cool. */
const DAYLIGHT_FRAME_RATE_HZ = 2;
const MICROSECONDS_PER_MS = 1000;

export interface RpicamSourceOptions extends FrameSize {
  /** Sensor-specific arguments, such as `--mode` and `--awbgains`. */
  extraArguments: string[];
  clock: Clock;
}

function getFrameRateHz(exposureMs: number): number {
  const isDaylight = exposureMs < CAPTURE_SETTING_RANGES.maxExposureMs.min;
  return isDaylight ? DAYLIGHT_FRAME_RATE_HZ : Math.min(SECOND_MS / exposureMs, MAX_FRAME_RATE_HZ);
}

function buildArguments(
  { width, height, extraArguments }: RpicamSourceOptions,
  { exposureMs, gain }: Exposure,
  metadataPath: string,
): string[] {
  return [
    ['--nopreview', '--timeout', 0, '--verbose', 0, '--flush'],
    // Every other denoise mode blends consecutive frames on a Raspberry Pi 5.
    ['--codec', 'yuv420', '--width', width, '--height', height, '--denoise', 'off'],
    ['--shutter', Math.round(exposureMs * MICROSECONDS_PER_MS), '--gain', gain],
    ['--framerate', getFrameRateHz(exposureMs)],
    ['--metadata', metadataPath, '--metadata-format', 'txt', '--output', '-'],
    extraArguments,
  ]
    .flat()
    .map(String);
}

/** The sensor clamps requests silently, so the metadata takes precedence. */
function getActualExposure(metadata: FrameMetadata, requested: Exposure): Exposure {
  const exposureUs = metadata.get('ExposureTime');
  const analogueGain = metadata.get('AnalogueGain');
  return {
    exposureMs: exposureUs ? exposureUs / MICROSECONDS_PER_MS : requested.exposureMs,
    gain: analogueGain ? analogueGain * (metadata.get('DigitalGain') ?? 1) : requested.gain,
  };
}

/** `FrameWallClock` marks the end of the exposure, in ns or, in builds before mid-2025, in µs. */
function getExposureEndMs(metadata: FrameMetadata, arrivalMs: number): number {
  const wallClock = metadata.get('FrameWallClock') ?? NaN;
  const candidatesMs = [wallClock / 1e6, wallClock / 1e3];
  return candidatesMs.find((timeMs) => Math.abs(timeMs - arrivalMs) < MINUTE_MS) ?? arrivalMs;
}

/** A Raspberry Pi camera module, whose sensor runs continuously under rpicam-vid. */
export function createRpicamSource(options: RpicamSourceOptions): FrameSource {
  return {
    isExposureAdjustable: true,
    async *streamSubframes(requestedExposure, signal) {
      const pipe = await openMetadataPipe(signal);
      const programArguments = buildArguments(options, requestedExposure, pipe.filePath);
      try {
        for await (const image of readRawVideo('rpicam-vid', programArguments, options, signal)) {
          const metadata = await pipe.readRecord();
          const exposure = getActualExposure(metadata, requestedExposure);
          const endMs = getExposureEndMs(metadata, options.clock.getTimeMs());
          yield { image, startMs: endMs - exposure.exposureMs, endMs, exposure };
        }
      } finally {
        await pipe.close();
      }
    },
  };
}
