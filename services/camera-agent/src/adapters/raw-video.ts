import type { CaptureFailure } from '@nightdome/contracts';
import { getYuvSampleCount, type YuvImage } from '@nightdome/imaging';
import { execa } from 'execa';
import { CaptureError } from '../hardware.ts';

const MAX_STDERR_LENGTH = 2000;
/** Some cameras take their password in the path or the query, so all of a URL is redacted. */
const URL_PATTERN = /:\/\/\S+/g;
const FAILURE_PATTERNS: [CaptureFailure, RegExp][] = [
  ['cameraNotFound', /no cameras available|No such file|No such device|Connection refused/i],
  ['cameraBusy', /failed to acquire camera|resource busy/i],
];

export interface FrameSize {
  width: number;
  height: number;
}

function createCaptureError(program: string, stderr: string, errorCode?: string): CaptureError {
  if (errorCode === 'ENOENT')
    return new CaptureError('programMissing', `${program} is not in PATH`);
  const [failure] = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(stderr)) ?? [];
  const redactedStderr = stderr.trim().replace(URL_PATTERN, '://***');
  return new CaptureError(failure ?? 'streamFailed', `${program} exited: ${redactedStderr}`);
}

/**
 * Runs `program` and yields each YUV 4:2:0 frame of its standard output in one reused buffer. The
 * process has exited, and so released the camera, by the time the iteration ends.
 */
export async function* readRawVideo(
  program: string,
  programArguments: string[],
  { width, height }: FrameSize,
  signal: AbortSignal,
  stdinText = '',
): AsyncGenerator<YuvImage> {
  // rpicam-vid handles other signals only at the next frame, which may be a minute away.
  const subprocess = execa(program, programArguments, {
    input: stdinText,
    buffer: false,
    reject: false,
    cancelSignal: signal,
    killSignal: 'SIGKILL',
  });
  let stderr = '';
  subprocess.stderr.on('data', (chunk) => (stderr = (stderr + chunk).slice(-MAX_STDERR_LENGTH)));

  const samples = Buffer.alloc(getYuvSampleCount(width, height));
  let filledCount = 0;
  try {
    for await (const chunk of subprocess.stdout as AsyncIterable<Buffer>) {
      for (let offset = 0; offset < chunk.length;) {
        const copiedCount = chunk.copy(samples, filledCount, offset);
        offset += copiedCount;
        filledCount = (filledCount + copiedCount) % samples.length;
        if (filledCount === 0) yield { width, height, samples };
      }
    }
    const { code } = await subprocess;
    throw createCaptureError(program, stderr, code);
  } finally {
    subprocess.kill();
    await subprocess;
  }
}
