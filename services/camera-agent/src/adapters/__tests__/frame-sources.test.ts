import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { systemClock } from '@nightdome/contracts';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { createTestDirectory, installStubProgram } from '../../__tests__/test-environment.ts';
import { StackBuilder } from '../../capture/stack-builder.ts';
import { createFfmpegSource } from '../ffmpeg-source.ts';
import { readRawVideo } from '../raw-video.ts';
import { createRpicamSource } from '../rpicam-source.ts';
import { startRtspServer } from './rtsp-server.ts';

const NOW_MS = Date.parse('2026-01-17T23:00:00Z');
const EXPOSURE = { exposureMs: 10_000, gain: 32 };
const rpicamOptions = {
  width: 128,
  height: 16,
  extraArguments: ['--mode', '2028:1520:12'],
  clock: { getTimeMs: () => NOW_MS },
};

function readFirstSubframe(source) {
  return source.streamSubframes(EXPOSURE, new AbortController().signal).next();
}

describe('rpicam source', () => {
  it('pairs each frame with its metadata and ends the process on abort', async () => {
    const directory = installStubProgram(
      'rpicam-vid',
      `echo "$@" > "$STUB_DIRECTORY/arguments"; echo $$ > "$STUB_DIRECTORY/pid"
      while [ "$1" != --metadata ]; do shift; done
      exec 3> "$2"
      write_frame() { head -c 3072 /dev/zero | tr '\\0' "$1"; printf "$2\\n\\n" >&3; }
      write_frame A 'ColourGains=[ 3.1, 1.5 ]\\nExposureTime=9999500\\nAnalogueGain=16.000000\\nDigitalGain=1.500000\\nFrameWallClock=${NOW_MS - 200}000000'
      write_frame B 'FrameWallClock=${NOW_MS - 100}000'
      write_frame C 'ExposureTime=\\nLux=0.01'
      exec sleep 600`,
    );
    const controller = new AbortController();
    const stream = createRpicamSource(rpicamOptions).streamSubframes(EXPOSURE, controller.signal);
    const readSubframe = async () => {
      const { image, exposure, startMs, endMs } = (await stream.next()).value;
      const content = String.fromCharCode(...new Set(image.samples));
      return [content, exposure, endMs - startMs, Math.round(endMs - NOW_MS)];
    };

    expect(await readSubframe()).toEqual(['A', { exposureMs: 9999.5, gain: 24 }, 9999.5, -200]);
    expect(await readSubframe()).toEqual(['B', EXPOSURE, 10_000, -100]);
    expect(await readSubframe()).toEqual(['C', EXPOSURE, 10_000, 0]);
    const pendingRead = stream.next();
    controller.abort();
    await expect(pendingRead).rejects.toThrow();

    const commandLine = readFileSync(path.join(directory, 'arguments'), 'utf8');
    expect(commandLine).toMatch(
      /--timeout 0 .*--denoise off --shutter 10000000 --gain 32 --framerate 0.1 .*--mode 2028:1520:12/,
    );
    expect(existsSync(/--metadata (\S+)/.exec(commandLine)[1])).toBe(false);
    expect(() => process.kill(Number(readFileSync(path.join(directory, 'pid'))), 0)).toThrow(
      'ESRCH',
    );
  });

  it.each([
    ['no cameras available', 'cameraNotFound'],
    ['failed to acquire camera /base/soc/i2c0mux/i2c@1/imx477@1a', 'cameraBusy'],
    ['failed to start camera', 'streamFailed'],
  ])('reports "%s" as %s', async (message, failure) => {
    installStubProgram('rpicam-vid', `echo 'ERROR: *** ${message} ***' >&2; exit 255`);
    await expect(readFirstSubframe(createRpicamSource(rpicamOptions))).rejects.toMatchObject({
      failure,
    });
  });

  it('reports a missing program', async () => {
    const stream = readRawVideo(
      'nightdome-missing',
      [],
      rpicamOptions,
      new AbortController().signal,
    );
    await expect(stream.next()).rejects.toMatchObject({ failure: 'programMissing' });
  });
});

describe('ffmpeg source', () => {
  const options = { width: 64, height: 64, extraArguments: [], clock: systemClock };

  it('stacks every frame of a video, padded to size and at full range', async () => {
    const input = path.join(createTestDirectory(), 'sky.mp4');
    const filters = "color=s=64x32:r=25:d=0.4,geq=lum='if(eq(floor(X/4),N),235,16)':cb=128:cr=128";
    await execa`ffmpeg -v error -f lavfi -i ${filters} -pix_fmt yuv420p -qp 0 ${input}`;
    const stream = createFfmpegSource({ ...options, input }).streamSubframes(
      EXPOSURE,
      new AbortController().signal,
    );
    const builder = new StackBuilder();

    await expect(async () => {
      for await (const subframe of stream) builder.addSubframe(subframe);
    }).rejects.toMatchObject({ failure: 'streamFailed' });

    const { maximum, subframeIndices, subframeStartsMs } = builder.finishStack().peakStack;
    const barIndices = subframeStartsMs.map((_startMs, index) => 32 * 64 + 4 * index + 1);
    expect(barIndices.map((index) => subframeIndices[index])).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8, 9,
    ]);
    expect([barIndices[0], 32 * 64 + 60, 1].map((index) => maximum.pixels[3 * index])).toEqual([
      255, 0, 0,
    ]);
  });

  it('reads an RTSP camera without its password on the command line', async () => {
    const directory = installStubProgram(
      'ffmpeg',
      'printf "%s " "$@" > "$STUB_DIRECTORY/arguments"; PATH=${PATH#*:}; exec ffmpeg "$@"',
    );
    const credentials = String.raw`admin:it's@se\cret`;
    const { host, requests } = await startRtspServer(credentials);
    const stream = createFfmpegSource({
      ...options,
      input: `rtsp://${credentials}@${host}/main`,
      extraArguments: ['-user_agent', 'TestAgent', '-threads', '1'],
    }).streamSubframes(EXPOSURE, new AbortController().signal);

    const { image } = (await stream.next()).value;
    await stream.return();

    expect(image.samples[32 * 64 + 32]).toBe(255);
    expect(requests[0]).toContain('User-Agent: TestAgent');
    const commandLine = readFileSync(path.join(directory, 'arguments'), 'utf8');
    expect(commandLine).toContain('-threads 1 -i');
    expect(commandLine).not.toMatch(/admin|cret/);
  });

  it('keeps the passwords of a stream address out of its errors', async () => {
    const { host } = await startRtspServer('admin:other');
    const input = `rtsp://admin:secret@${host}/user=admin&password=secret`;
    const { message } = await readFirstSubframe(createFfmpegSource({ ...options, input })).catch(
      (error) => error,
    );
    expect(message).toMatch(/401 Unauthorized.*rtsp:\/\/\*\*\*/s);
    expect(message).not.toContain('secret');
  });
});
