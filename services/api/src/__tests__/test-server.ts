import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { parseServerConfig } from '../config.ts';
import { createSession } from '../modules/accounts/sessions.ts';
import { ensureUser } from '../modules/accounts/users.ts';
import { updateCameraRow } from '../modules/cameras/camera-queries.ts';
import { insertCamera } from '../modules/cameras/create-camera.ts';
import { ingestImage } from '../modules/images/ingest-image.ts';
import { generateId, hashToken } from '../security/secrets.ts';
import { createServer } from '../server.ts';

export const VIENNA = { lat: 48.20849, lon: 16.37208, elevationM: 190 };
/** 23:00 in Vienna, with no Moon. */
export const TEST_TIME_MS = Date.parse('2026-01-15T22:00:00Z');

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'nightdome-'));
}

export function createTestEnvironment(dataDirectory, publicUrl = 'http://127.0.0.1') {
  return {
    PORT: '0',
    HOST: '127.0.0.1',
    DATA_DIRECTORY: dataDirectory,
    PUBLIC_URL: publicUrl,
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'Nightdome <sky@nightdome.example>',
    SECRET_KEY: 'test-secret-key-of-at-least-32-characters',
    ALLOWED_PRIVATE_NETWORKS: '127.0.0.1/32',
    MIN_FREE_DISK_MB: '1',
    WORKER_COUNT: '1',
    LOG_LEVEL: 'debug',
  };
}

/** A small JPEG whose bytes differ for each `level`. */
export function createTestJpeg(level = 40, width = 96, height = 72) {
  const background = { r: level, g: level, b: 255 - level };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg({ quality: 100 })
    .toBuffer();
}

/** A faint meteor in the 10 s exposure that starts at `takenAtMs`. */
export function createTestDetection(takenAtMs, fields = {}) {
  return {
    type: 'meteor',
    confidence: 0.9,
    frameTakenAt: new Date(takenAtMs).toISOString(),
    startAt: new Date(takenAtMs).toISOString(),
    endAt: new Date(takenAtMs + 10_000).toISOString(),
    startPx: { x: 20, y: 20 },
    endPx: { x: 40, y: 30 },
    cropBox: { left: 10, top: 5, width: 40, height: 40 },
    track: [
      { azimuthDeg: 40, altitudeDeg: 50, offsetMs: null },
      { azimuthDeg: 50, altitudeDeg: 40, offsetMs: null },
    ],
    magnitude: 1,
    ...fields,
  };
}

/** Starts `httpServer` on a free loopback port. */
export async function listenOnLoopback(httpServer, protocol = 'http') {
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `${protocol}://127.0.0.1:${httpServer.address().port}`,
    close: () => httpServer.close().closeAllConnections(),
  };
}

/** Starts a loopback HTTP server that ends with the current test, and returns its URL. */
export async function serveDuringTest(listener) {
  const { url, close } = await listenOnLoopback(http.createServer(listener));
  onTestFinished(close);
  return url;
}

/** The real server on loopback, with a manual clock, and its mail and log kept in memory. */
export async function startTestServer({ timeMs = TEST_TIME_MS, environment = {} } = {}) {
  const dataDirectory = environment.DATA_DIRECTORY ?? createTemporaryDirectory();
  const httpServer = http.createServer();
  const { url, close: closeHttpServer } = await listenOnLoopback(httpServer);
  const clock = { timeMs, getTimeMs: () => clock.timeMs };
  const sentMails = [];
  const logLines = [];
  const server = createServer({
    config: parseServerConfig({ ...createTestEnvironment(dataDirectory, url), ...environment }),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    clock,
    logDestination: { write: (line) => logLines.push(line) },
  });
  httpServer.on('request', server.app);
  const { context, runPendingWork } = server;
  const createClient = (token) => supertest.agent(url).auth(token, { type: 'bearer' });

  return {
    url,
    context,
    clock,
    sentMails,
    logLines,
    dataDirectory,
    runPendingWork,
    createClient,
    visitor: supertest.agent(url),

    async advanceTime(durationMs) {
      clock.timeMs += durationMs;
      await runPendingWork();
    },

    /** A signed-in user with a client that sends the session token. */
    createUser(email = `${generateId()}@example.com`) {
      const user = ensureUser(context, email);
      const token = createSession(context, user.id);
      return { ...user, token, client: createClient(token) };
    },

    /** A camera row; by default a Type A camera in Vienna that only pushes. */
    createCamera(user, fields = {}) {
      const defaults = { kind: 'typeA', name: 'Garden', apiUser: 'garden', apiKey: 'garden-key' };
      return insertCamera(context, user.id, {
        ...defaults,
        ...VIENNA,
        inNetwork: false,
        ...fields,
      });
    },

    /** Gives `camera` a device token and returns a client that sends it. */
    createDeviceClient(camera) {
      const token = generateId();
      updateCameraRow(context, camera.id, { deviceTokenHash: hashToken(token) });
      return createClient(token);
    },

    /** Ingests one frame of a 10 s exposure. `runPendingWork` then processes it. */
    async ingestFrame(camera, { takenAtMs = clock.timeMs, bytes, ...fields } = {}) {
      const { image } = await ingestImage(context, camera, {
        bytes: bytes ?? (await createTestJpeg()),
        senderKey: String(takenAtMs),
        takenAtMs,
        timeSource: 'agent',
        window: { startMs: takenAtMs, endMs: takenAtMs + (fields.exposureMs ?? 10_000) },
        exposureMs: 10_000,
        ...fields,
      });
      return image;
    },

    /** Stops the server and, unless the caller provided it, removes the data directory. */
    async close() {
      closeHttpServer();
      await server.close();
      if (!environment.DATA_DIRECTORY) rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
