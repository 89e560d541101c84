import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createTestJpeg,
  startTestServer,
  VIENNA,
} from '../../../services/api/src/__tests__/test-server.ts';
import { createSmtpMailer } from '../../../services/api/src/mailer.ts';
import { startHttpListener } from '../../http-listener.ts';
import { startMailInbox } from '../mail-inbox.ts';
import { createSyncApiClient } from '../sync-api-client.ts';
import { startTypeACamera } from '../type-a-camera.ts';
import { startTypeBCamera } from '../type-b-camera.ts';

const CREDENTIALS = { apiUser: 'garden', apiKey: 'garden-key' };
const server = await startTestServer();
const user = server.createUser();
afterAll(server.close);

async function getLatestImage(cameraId) {
  return (await user.client.get(`/cameras/${cameraId}/latest`).expect(200)).body;
}

test('the inbox extracts a code that signs its recipient in', async () => {
  const inbox = await startMailInbox();
  onTestFinished(inbox.close);
  const email = 'reader@example.com';
  await server.visitor.post('/auth/code').send({ email });
  await createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'sky@example.com' }).sendMail(
    server.sentMails[0],
  );

  expect(inbox.findSignInCode('other@example.com')).toBeNull();
  await server.visitor
    .post('/auth/verify')
    .send({ email, code: inbox.findSignInCode(email) })
    .expect(200);
});

test.each([
  ['typeA', startTypeACamera],
  ['typeB', startTypeBCamera],
])('the server polls successive frames from the %s stand-in', async (kind, startStandIn) => {
  const { publishImage, close, ...address } = await startStandIn();
  onTestFinished(close);
  publishImage(await createTestJpeg(40, 96), server.clock.timeMs);
  const fields = { kind, name: 'Roof', ...VIENNA, ...CREDENTIALS, ...address };
  const { body: camera } = await user.client.post('/cameras').send(fields).expect(201);
  publishImage(await createTestJpeg(50, 128), server.clock.timeMs + 20_000);
  await server.advanceTime(30_000);

  expect(await getLatestImage(camera.id)).toMatchObject({ width: 128, timeSource: 'lastModified' });
});

test('the server accepts a SyncAPI upload only with the right key', async () => {
  const { id: cameraId } = server.createCamera(user, CREDENTIALS);
  const options = { serverUrl: server.url, cameraId, clock: server.clock, ...CREDENTIALS };
  const client = createSyncApiClient(options);
  await client.pushCamera(VIENNA);
  await client.pushImage({
    bytes: await createTestJpeg(),
    startMs: server.clock.timeMs - 15_000,
    exposureMs: 15_000,
  });
  await server.runPendingWork();

  expect(await getLatestImage(cameraId)).toMatchObject({
    exposureMs: 15_000,
    timeSource: 'syncApi',
  });
  await expect(
    createSyncApiClient({ ...options, apiKey: 'wrong' }).pushCamera(VIENNA),
  ).rejects.toThrow('403');
});

test('a listener takes a free port when its preferred port is in use', async () => {
  const first = await startHttpListener();
  const second = await startHttpListener(
    (_request, response) => response.end('second'),
    Number(new URL(first.url).port),
  );
  onTestFinished(first.close);
  onTestFinished(second.close);

  expect(await (await fetch(second.url)).text()).toBe('second');
});
