import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { systemClock } from '@nightdome/contracts';
import express from 'express';
import { createServer as createViteServer, type ViteDevServer } from 'vite';
import { ensureUser } from '../services/api/src/modules/accounts/users.ts';
import { createConsoleRouter } from './console/console-router.ts';
import { startBackgroundThread } from './background-thread.ts';
import { ensureSecretKey, lockDataDirectory } from './data-directory.ts';
import type { DevContext } from './dev-context.ts';
import { startDevFakeCamera } from './fake-camera/index.ts';
import { type HttpListener, startHttpListener } from './http-listener.ts';
import { addCleanup, runInBackground, shutdownSignal } from './lifecycle.ts';
import { createLocalServer, getElementsDirectory } from './local-server.ts';
import { type LiveCamera, runCaptureLoop, startLiveCamera } from './scenes/live-cameras.ts';
import { sortScenesByVisibility } from './scenes/visibility.ts';
import { moveCameraToFront } from './seed/cameras.ts';
import { seedFireball } from './seed/fireball.ts';
import { seedNights } from './seed/nights.ts';
import { seedReadings } from './seed/readings.ts';
import { seedOrbitalElements } from './seed/satellites.ts';
import { type InboxMessage, startMailInbox } from './stand-ins/mail-inbox.ts';

const DEMO_EMAIL = 'demo@nightdome.example';
/** Seeding would otherwise compete for the CPU with Vite and the first page load. */
const SEED_DELAY_MS = 12_000;
const DEFAULT_PORT = 3000;
const DEFAULT_DATA_DIRECTORY = path.join(import.meta.dirname, '.data');

function printMessage({ to, subject, signInCode }: InboxMessage): void {
  console.log(signInCode ? `Sign-in code for ${to}: ${signInCode}` : `Mail to ${to}: ${subject}`);
}

function printInstructions(url: string): void {
  console.log(`
  Nightdome is running at ${url}/app/

  Sign in as ${DEMO_EMAIL} to see the sample cameras, or use any other
  address for an empty account. The emailed code is printed here.

  Inbox and the fake camera's label: ${url}/dev/
`);
}

function startVite({ httpServer }: HttpListener): Promise<ViteDevServer> {
  return createViteServer({
    configFile: path.join(import.meta.dirname, 'app/vite.config.ts'),
    clearScreen: false,
    logLevel: 'warn',
    server: {
      middlewareMode: true,
      hmr: { server: httpServer },
      warmup: { clientFiles: ['index.html'] },
    },
  });
}

async function startServer(
  url: string,
  smtpUrl: string,
  dataDirectory: string,
): Promise<DevContext> {
  await seedOrbitalElements(getElementsDirectory(dataDirectory), systemClock.getTimeMs());
  const server = createLocalServer({
    url,
    smtpUrl,
    dataDirectory,
    secretKey: ensureSecretKey(dataDirectory),
    clock: systemClock,
    environment: { WORKER_COUNT: '2', LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
  });
  addCleanup(() => server.close());
  const thread = startBackgroundThread();
  addCleanup(thread.close);
  const user = ensureUser(server.context, DEMO_EMAIL);
  return { server, serverUrl: url, dataDirectory, user, thread, signal: shutdownSignal };
}

async function startCameras(dev: DevContext): Promise<LiveCamera[]> {
  const cameras: LiveCamera[] = [];
  for (const scene of sortScenesByVisibility(systemClock.getTimeMs())) {
    const camera = await startLiveCamera(dev, scene);
    if (camera.close) addCleanup(camera.close);
    cameras.push(camera);
  }
  moveCameraToFront(dev, cameras[0].row.id);
  return cameras;
}

async function seedHistory(dev: DevContext, cameras: LiveCamera[]): Promise<void> {
  await setTimeout(SEED_DELAY_MS, undefined, { signal: dev.signal });
  const results = await Promise.all(
    [seedNights, seedFireball, seedReadings].map((seed) =>
      runInBackground(seed.name, () => seed(dev, cameras)),
    ),
  );
  if (results.every(Boolean) && !dev.signal.aborted) console.log('Sample history is seeded.');
}

async function startApp(listener: HttpListener, dataDirectory: string): Promise<express.Express> {
  const [vite, inbox] = await Promise.all([startVite(listener), startMailInbox(printMessage)]);
  addCleanup(() => Promise.all([vite.close(), inbox.close()]));
  const dev = await startServer(listener.url, inbox.smtpUrl, dataDirectory);
  const cameras = await startCameras(dev);
  const fakeCamera = await startDevFakeCamera(dev);
  addCleanup(() => fakeCamera?.close());

  for (const camera of cameras) {
    void runInBackground(`Capture at ${camera.scene.name}`, () => runCaptureLoop(dev, camera));
  }
  void runInBackground('Seeding', () => seedHistory(dev, cameras));
  return express()
    .disable('x-powered-by')
    .use('/dev', createConsoleRouter(inbox, { demoEmail: DEMO_EMAIL, cameras, fakeCamera }))
    .get(/^\/app$/, (_request, response) => response.redirect('/app/'))
    .all(/^\/app\//, vite.middlewares)
    .use(dev.server.app);
}

async function startDevelopment(dataDirectory: string, preferredPort: number): Promise<void> {
  const listener = await startHttpListener(undefined, preferredPort);
  addCleanup(listener.close);
  // Requests that arrive during start-up wait for the app.
  const app = startApp(listener, dataDirectory);
  listener.httpServer.on('request', async (request, response) => (await app)(request, response));
  await app;
  printInstructions(listener.url);
}

const dataDirectory = path.resolve(process.env.DEV_DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY);
const lock = lockDataDirectory(dataDirectory);
if (!lock) {
  console.error(
    `Another development server uses ${dataDirectory}. Stop it, or set DEV_DATA_DIRECTORY.`,
  );
  process.exit(1);
}
addCleanup(() => lock.close());

try {
  await startDevelopment(dataDirectory, Number(process.env.PORT || DEFAULT_PORT));
} catch (error) {
  if (!shutdownSignal.aborted) {
    console.error(error);
    console.error(`\nStart-up failed. If ${dataDirectory} has another database schema, delete it.`);
    process.exit(1);
  }
}
