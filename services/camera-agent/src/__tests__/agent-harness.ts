import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { startFakeCamera } from '../../../../dev/fake-camera/fake-camera.ts';

export function createUniformFrame(level = 40, sizePx = 32) {
  const pixels = new Uint8Array(sizePx * sizePx * 3).fill(level);
  return { width: sizePx, height: sizePx, channelCount: 3, pixels };
}

/** A fake camera that ends with the current test, with its log kept in `logLines`. */
export async function startTestCamera(options) {
  const logLines = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
  const camera = await startFakeCamera({ logger, ...options });
  onTestFinished(() => camera.close());
  return Object.assign(camera, { logLines });
}

export async function startPairedCamera(server, options = {}) {
  const user = server.createUser();
  const camera = await startTestCamera({ clock: server.clock, ...options });
  const { id } = server.createCamera(user, { kind: 'own', deviceId: camera.label.deviceId });
  await camera.pairWithServer(
    { url: options.serverUrl ?? server.url, context: server.context },
    id,
  );
  const getResource = async (suffix = '') =>
    (await user.client.get(`/cameras/${id}${suffix}`).expect(200)).body;
  return { user, camera, cameraId: id, getResource };
}

/** Captures one 30 s exposure, which is a whole stack. */
export function captureStack(camera, startMs, level = 40) {
  return camera.captureSubframe(createUniformFrame(level), {
    startMs,
    exposureMs: 30_000,
    gain: 1,
  });
}
