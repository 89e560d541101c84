import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CameraChanges, NewCamera } from '@nightdome/contracts';
import { startHttpListener } from '../../dev/http-listener.ts';
import { createLocalServer, getElementsDirectory } from '../../dev/local-server.ts';
import {
  createFisheyeLens,
  createSkySimulator,
  DARK_SITE,
  type JpegRequest,
  type SkySimulator,
} from '../../dev/simulator/index.ts';
import { startMailInbox } from '../../dev/stand-ins/mail-inbox.ts';
import type { ServerContext } from '../../services/api/src/context.ts';
import { createSession } from '../../services/api/src/modules/accounts/sessions.ts';
import { ensureUser } from '../../services/api/src/modules/accounts/users.ts';
import { insertCamera } from '../../services/api/src/modules/cameras/create-camera.ts';
import type { CameraRow } from '../../services/api/src/modules/cameras/tables.ts';
import { updateCamera } from '../../services/api/src/modules/cameras/update-camera.ts';
import {
  type IncomingImage,
  ingestImage,
} from '../../services/api/src/modules/images/ingest-image.ts';
import { TestClock } from './test-clock.ts';

export const API_CREDENTIALS = { apiUser: 'garden', apiKey: 'garden-key' };
const DEFAULT_CAMERA = { kind: 'typeA', name: 'Garden', inNetwork: false, ...DARK_SITE };
const DEFAULT_FRAME_AGE_MS = 20_000;

type FrameOptions = Partial<JpegRequest & IncomingImage> & { simulator?: SkySimulator };

/** Without `bytes`, renders the camera's sky at 640×480, by default in the last 20 s. */
async function ingestSimulatedFrame(
  context: ServerContext,
  camera: CameraRow,
  options: FrameOptions,
) {
  const {
    simulator = createSkySimulator({ site: camera, lens: createFisheyeLens(640, 480) }),
    startMs = context.clock.getTimeMs() - DEFAULT_FRAME_AGE_MS,
  } = options;
  const metered = simulator.getExposure(startMs);
  const { exposureMs = metered.exposureMs } = options;
  const { gain = (metered.gain * metered.exposureMs) / exposureMs } = options;
  const { image } = await ingestImage(context, camera, {
    senderKey: String(startMs),
    takenAtMs: startMs,
    timeSource: camera.kind === 'own' ? 'agent' : 'syncApi',
    window: { startMs, endMs: startMs + exposureMs },
    ...options,
    exposureMs,
    gain,
    bytes: options.bytes ?? (await simulator.renderJpeg({ ...options, startMs, exposureMs, gain })),
  });
  return image;
}

/** The production server with an empty database, an SMTP inbox and a stopped clock. */
export async function startAcceptanceServer(timeMs: number, environment: NodeJS.ProcessEnv) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'nightdome-acceptance-'));
  const elementsDirectory = getElementsDirectory(dataDirectory);
  await mkdir(elementsDirectory);
  const [listener, inbox] = await Promise.all([startHttpListener(), startMailInbox()]);
  const clock = new TestClock(timeMs);
  const { app, context, runPendingWork, close } = createLocalServer({
    url: listener.url,
    smtpUrl: inbox.smtpUrl,
    secretKey: randomBytes(32).toString('hex'),
    webAppDirectory: process.env.TEST_APP_DIRECTORY,
    dataDirectory,
    clock,
    environment,
  });
  listener.httpServer.on('request', app);

  return {
    url: listener.url,
    context,
    clock,
    inbox,
    dataDirectory,
    elementsDirectory,
    runPendingWork,

    createUser(email: string) {
      const user = ensureUser(context, email);
      return { ...user, token: createSession(context, user.id) };
    },

    /** By default a Type A camera at `DARK_SITE` that only pushes. No address is contacted. */
    createCamera(owner: { id: string }, fields: Partial<NewCamera> & CameraChanges = {}) {
      const credentials = (fields.kind ?? DEFAULT_CAMERA.kind) === 'typeA' ? API_CREDENTIALS : {};
      const input = { ...DEFAULT_CAMERA, ...credentials, ...fields } as NewCamera;
      // The update gives a public camera its slug.
      return updateCamera(context, insertCamera(context, owner.id, input), {});
    },

    /** Resolves once the frame has been analysed. */
    async ingestFrame(camera: CameraRow, options: FrameOptions = {}) {
      const image = await ingestSimulatedFrame(context, camera, options);
      await runPendingWork();
      return image;
    },

    async close() {
      await listener.close();
      await close();
      await inbox.close();
      await rm(dataDirectory, { recursive: true, maxRetries: 3 });
    },
  };
}

export type AcceptanceServer = Awaited<ReturnType<typeof startAcceptanceServer>>;
export type TestUser = ReturnType<AcceptanceServer['createUser']>;
