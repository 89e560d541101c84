import { MINUTE_MS } from '@nightdome/contracts';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../__tests__/test-server.ts';
import { SESSION_IDLE_TIMEOUT_MS } from '../sessions.ts';

const EMAIL = 'owner@example.com';
let server;
beforeEach(async () => {
  server = await startTestServer({ environment: { SIGN_IN_LIMIT_PER_CLIENT: '8' } });
});
afterEach(() => server.close());

function requestCode(email = EMAIL) {
  return server.visitor.post('/auth/code').send({ email });
}

function getLastCode() {
  return /\d{6}/.exec(server.sentMails.at(-1).text)[0];
}

function verifyCode(code = getLastCode(), email = EMAIL) {
  return server.visitor.post('/auth/verify').send({ email, code });
}

it('signs in once with the emailed code, however the address and code are typed', async () => {
  await requestCode(' Owner@Example.com ').expect(204);
  const { body } = await verifyCode(getLastCode().replace(/.../, ' $& ')).expect(200);
  expect(body.user).toMatchObject({ email: EMAIL, displayName: 'owner', units: 'metric' });
  expect((await server.createClient(body.token).get('/account')).body).toEqual(body.user);
  expect((await verifyCode()).body.error.code).toBe('CODE_EXPIRED');
});

it('stores and logs neither the code nor the token', async () => {
  const readStoredText = () => `${server.context.database.$client.serialize()}`;
  await requestCode();
  expect(readStoredText()).not.toContain(getLastCode());
  const { token } = (await verifyCode()).body;
  await server.createClient(token).get('/account').expect(200);
  expect(readStoredText() + server.logLines.join()).not.toContain(token);
});

it('replies alike for a known and an unknown address', async () => {
  server.createUser(EMAIL);
  const collectReplies = async (email) => [
    (await verifyCode('000000', email)).text,
    (await requestCode(email)).status,
  ];
  expect(await collectReplies(EMAIL)).toEqual(await collectReplies('unknown@example.com'));
});

it('expires a code after 10 minutes', async () => {
  await requestCode();
  server.clock.timeMs += 10 * MINUTE_MS + 1;
  expect((await verifyCode().expect(400)).body.error.code).toBe('CODE_EXPIRED');
});

it.each([
  [4, 200],
  [5, 400],
])(
  'after %d wrong attempts answers the right code with %d',
  async (attemptCount, expectedStatus) => {
    await requestCode();
    const wrongCode = getLastCode() === '000000' ? '000001' : '000000';
    for (let index = 0; index < attemptCount; index++) {
      expect((await verifyCode(wrongCode)).body.error.code).toBe('CODE_INVALID');
    }
    await verifyCode().expect(expectedStatus);
  },
);

it('limits codes by address and by client', async () => {
  const statuses = [];
  for (const name of [...'aaaaaabcd'])
    statuses.push((await requestCode(`${name}@example.com`)).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 204, 204, 429]);
});

it('reports an SMTP failure and keeps the earlier code valid', async () => {
  await requestCode();
  server.context.mailer.sendMail = () => Promise.reject(new Error('Connection refused'));
  expect((await requestCode().expect(502)).body.error.code).toBe('MAIL_DELIVERY_FAILED');
  await verifyCode().expect(200);
});

it.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'owner'])(
  'sends nothing to %j',
  async (email) => {
    await requestCode(email).expect(400);
    expect(server.sentMails).toEqual([]);
  },
);

it('ends one session at sign-out and the others after a year without use', async () => {
  const [phone, tablet] = [server.createUser(EMAIL).client, server.createUser(EMAIL).client];
  await phone.delete('/auth/session').expect(204);
  expect((await phone.get('/account')).status).toBe(401);
  expect((await tablet.get('/account')).status).toBe(200);
  server.clock.timeMs += SESSION_IDLE_TIMEOUT_MS;
  expect((await tablet.get('/account')).status).toBe(401);
});

it('changes only the given preferences', async () => {
  const { client } = server.createUser(EMAIL);
  await client.patch('/account').send({ units: 'imperial', email: 'other@example.com' });
  const { body } = await client.patch('/account').send({ displayName: ' Dome ' });
  expect(body).toMatchObject({ email: EMAIL, displayName: 'Dome', units: 'imperial' });
});
