import { X509Certificate } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { generate as generateCertificate } from 'selfsigned';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createTestJpeg,
  listenOnLoopback,
  serveDuringTest,
} from '../../../__tests__/test-server.ts';
import { isAddressAllowed } from '../address-guard.ts';
import { fetchImage } from '../fetch-image.ts';

const jpeg = await createTestJpeg();
const options = {
  allowedNetworks: ['127.0.0.1/32'],
  pinnedFingerprint: null,
  timeoutMs: 60_000,
  signal: new AbortController().signal,
};

async function startImageServer(httpServer = http.createServer(), protocol = 'http') {
  const paths = [];
  httpServer.on('request', (request, response) => {
    paths.push(request.url);
    response.setHeader('Content-Type', 'image/jpeg').end(jpeg);
  });
  const { url, close } = await listenOnLoopback(httpServer, protocol);
  onTestFinished(close);
  return { url, paths };
}

describe('isAddressAllowed', () => {
  it.each([
    ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.31.0.1', '192.168.1.9', '169.254.1.1'],
    ...['100.64.0.1', '224.0.0.1', '255.255.255.255', '::1', '::', 'fe80::1', 'fd00::1'],
    ...['::ffff:10.0.0.1', '::a00:1', '64:ff9b::a00:1', '2002:a00:1::'],
  ])('refuses %s', (address) => expect(isAddressAllowed(address, [])).toBe(false));

  it.each(['93.184.216.34', '172.32.0.1', '2a00:1450::1'])('allows %s', (address) =>
    expect(isAddressAllowed(address, [])).toBe(true),
  );

  it('allows only the listed private networks', () => {
    const networks = ['fd00::/8', '192.168.1.0/24'];
    const addresses = ['192.168.1.9', '::ffff:192.168.1.9', 'fd00::1', '192.168.2.9', '::1'];
    expect(addresses.filter((address) => isAddressAllowed(address, networks))).toEqual(
      addresses.slice(0, 3),
    );
  });
});

describe('fetchImage', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'refuses the loopback host %s without connecting',
    async (host) => {
      const { url, paths } = await startImageServer();
      await expect(
        fetchImage(url.replace('127.0.0.1', host), { ...options, allowedNetworks: [] }),
      ).rejects.toMatchObject({ code: 'ADDRESS_NOT_ALLOWED' });
      expect(paths).toEqual([]);
    },
  );

  it('connects to a host name that resolves into an allowed network', async () => {
    const { url } = await startImageServer();
    expect((await fetchImage(url.replace('127.0.0.1', 'localhost'), options)).bytes).toEqual(jpeg);
  });

  it('checks the address again at a redirect', async () => {
    const target = await startImageServer();
    const allowedNetworks = [...options.allowedNetworks];
    const url = await serveDuringTest((_request, response) => {
      allowedNetworks.pop();
      response.writeHead(302, { Location: target.url }).end();
    });
    await expect(fetchImage(url, { ...options, allowedNetworks })).rejects.toMatchObject({
      code: 'ADDRESS_NOT_ALLOWED',
    });
    expect(target.paths).toEqual([]);
  });

  it.each(['before the headers', 'inside the body'])('gives up on a stall %s', async (phase) => {
    const url = await serveDuringTest((_request, response) => {
      if (phase === 'inside the body') response.setHeader('Content-Type', 'image/jpeg').write(jpeg);
    });
    await expect(fetchImage(url, { ...options, timeoutMs: 200 })).rejects.toMatchObject({
      code: 'SOURCE_UNREACHABLE',
      message: expect.stringContaining('200 ms'),
    });
  });

  it('stops an endless body at the size limit', async () => {
    const chunk = Buffer.alloc(2 ** 20);
    const url = await serveDuringTest((_request, response) => {
      const endlessBody = new Readable({ read: () => endlessBody.push(chunk) });
      endlessBody.pipe(response.setHeader('Content-Type', 'image/jpeg'));
    });
    await expect(fetchImage(url, options)).rejects.toMatchObject({ code: 'IMAGE_TOO_LARGE' });
  });

  it('accepts a self-signed certificate only once its fingerprint is pinned', async () => {
    const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: 'pi' }]);
    const fingerprint = new X509Certificate(cert).fingerprint256;
    const { url, paths } = await startImageServer(https.createServer({ cert, key }), 'https');
    for (const pinnedFingerprint of [null, fingerprint.replace(/\w/g, '0')]) {
      await expect(fetchImage(url, { ...options, pinnedFingerprint })).rejects.toMatchObject({
        code: 'CERTIFICATE_UNTRUSTED',
        details: { fingerprint },
      });
    }
    const { bytes } = await fetchImage(url, { ...options, pinnedFingerprint: fingerprint });
    expect(bytes).toEqual(jpeg);
    expect(paths).toHaveLength(1);
  });
});
