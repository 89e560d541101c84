import { test as base, expect, type Page } from '@playwright/test';
import { DARK_NIGHT_MS } from '../../dev/simulator/index.ts';
import { startTypeACamera, type TypeACamera } from '../../dev/stand-ins/type-a-camera.ts';
import { startTypeBCamera, type TypeBCamera } from '../../dev/stand-ins/type-b-camera.ts';
import {
  type AcceptanceServer,
  startAcceptanceServer,
  type TestUser,
} from './acceptance-server.ts';
import { storeSession } from './app-state.ts';

interface Fixtures {
  /** Option: the initial time of the server and of the page. */
  startTimeMs: number;
  /** Option: overrides of the server's environment variables. */
  serverEnvironment: NodeJS.ProcessEnv;
  server: AcceptanceServer;
  user: TestUser;
  /** `page` with the session of `user`, before its first navigation. */
  signedInPage: Page;
  /** Advances the server's clock and runs its due work; then does the same for the page. */
  advanceTime: (durationMs: number) => Promise<void>;
  typeACamera: TypeACamera;
  typeBCamera: TypeBCamera;
}

export const test = base.extend<Fixtures>({
  startTimeMs: [DARK_NIGHT_MS, { option: true }],
  serverEnvironment: [{}, { option: true }],

  async server({ startTimeMs, serverEnvironment }, use) {
    const server = await startAcceptanceServer(startTimeMs, serverEnvironment);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  async context({ context, server }, use) {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.clock.install({ time: server.clock.getTimeMs() });
    await use(context);
    expect(pageErrors, 'Uncaught errors in the page').toEqual([]);
  },

  user: ({ server }, use) => use(server.createUser('owner@example.com')),

  async signedInPage({ page, server, user }, use) {
    await storeSession(page, server.url, user);
    await use(page);
  },

  advanceTime: ({ context, server }, use) =>
    use(async (durationMs) => {
      server.clock.addTime(durationMs);
      await server.runPendingWork();
      await context.clock.fastForward(durationMs);
    }),

  // Depending on `server` makes a stand-in close first, which ends any poll that is in progress.
  async typeACamera({ server: _server }, use) {
    const camera = await startTypeACamera();
    await use(camera);
    await camera.close();
  },

  async typeBCamera({ server: _server }, use) {
    const camera = await startTypeBCamera();
    await use(camera);
    await camera.close();
  },
});
