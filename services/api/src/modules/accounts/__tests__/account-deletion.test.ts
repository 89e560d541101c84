import { readdirSync, rmSync } from 'node:fs';
import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import { expect, it, onTestFinished } from 'vitest';
import {
  createTemporaryDirectory,
  createTestDetection,
  createTestJpeg,
  startTestServer,
} from '../../../__tests__/test-server.ts';
import { recordEvent } from '../../events/record-event.ts';
import { deleteUser } from '../users.ts';

async function createAccountWithNight(server) {
  const user = server.createUser();
  const camera = server.createCamera(user, { inNetwork: true });
  const sensorValues = { tempC: 3, humidityPct: 70, meterSkyBrightness: null };
  for (const takenAtMs of [server.clock.timeMs - MINUTE_MS, server.clock.timeMs]) {
    await server.ingestFrame(camera, { takenAtMs, sensorValues });
  }
  const detection = createTestDetection(server.clock.timeMs, { magnitude: -9 });
  await recordEvent(server.context, camera, detection, await createTestJpeg());
  return { user, camera };
}

/** The tables and files in which the account's email, user id or camera id occurs. */
function findTraces({ context, dataDirectory }, { user, camera }) {
  const pattern = new RegExp([user.email, user.id, camera.id].join('|'));
  const client = context.database.$client;
  const tableNames = client
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all();
  return [
    ...tableNames.filter((name) =>
      pattern.test(JSON.stringify(client.prepare(`select * from "${name}"`).all())),
    ),
    ...readdirSync(dataDirectory, { recursive: true }).filter((name) => pattern.test(name)),
  ];
}

it("removes every row, file and token of the account, and nothing of another's", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const deleted = await createAccountWithNight(server);
  const kept = await createAccountWithNight(server);
  await server.runPendingWork();
  await server.advanceTime(DAY_MS / 2);
  const keptTraces = findTraces(server, kept);
  expect(findTraces(server, deleted)).toEqual(
    expect.arrayContaining(['sessions', 'images', 'events', `media/${deleted.camera.id}`]),
  );

  await deleted.user.client.delete('/account').expect(204);
  await deleted.user.client.get('/account').expect(401);
  await server.runPendingWork();
  expect(findTraces(server, deleted)).toEqual([]);
  expect(findTraces(server, kept)).toEqual(keptTraces);
});

it('finishes an interrupted deletion at the next start', async () => {
  const environment = { DATA_DIRECTORY: createTemporaryDirectory() };
  onTestFinished(() => rmSync(environment.DATA_DIRECTORY, { recursive: true }));
  const server = await startTestServer({ environment });
  const account = await createAccountWithNight(server);
  await server.runPendingWork();
  const deletion = deleteUser(server.context, account.user);
  await Promise.all([server.close(), deletion]);

  const restartedServer = await startTestServer({ environment });
  onTestFinished(restartedServer.close);
  expect(findTraces(restartedServer, account)).toContain('images');
  await restartedServer.runPendingWork();
  expect(findTraces(restartedServer, account)).toEqual([]);
});
