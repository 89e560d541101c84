import { expect, it } from 'vitest';
import { parseServerConfig } from '../config.ts';
import { createTestEnvironment } from './test-server.ts';

const environment = createTestEnvironment('data');

it('names every missing variable', () => {
  expect(() => parseServerConfig({ PORT: '' })).toThrow(
    /PORT: Required; HOST: .*DATA_DIRECTORY.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*SECRET_KEY: Required$/,
  );
});

it.each([
  ['PORT', '80a'],
  ['PUBLIC_URL', 'sky.example'],
  ['SMTP_URL', 'http://user:password@mail.example'],
  ['SECRET_KEY', 'hunter2'],
  ['ALLOWED_PRIVATE_NETWORKS', '192.168.1/24'],
  ['TRUST_PROXY', 'nginx'],
  ['IMAGE_RETENTION_NIGHTS', '-3'],
])('names an invalid %s without repeating its value', (name, value) => {
  const parseConfig = () => parseServerConfig({ ...environment, [name]: value });
  expect(parseConfig).toThrow(name);
  expect(parseConfig).not.toThrow(value);
});

it('reads values as operators write them', () => {
  expect(
    parseServerConfig({
      ...environment,
      PORT: '8080\r',
      PUBLIC_URL: 'https://sky.example/',
      ALLOWED_PRIVATE_NETWORKS: '192.168.1.0/24, 10.0.0.7,::1,',
      ORBITAL_ELEMENTS_DIRECTORY: '',
      TRUST_PROXY: 'true',
    }),
  ).toMatchObject({
    port: 8080,
    publicUrl: 'https://sky.example',
    allowedPrivateNetworks: ['192.168.1.0/24', '10.0.0.7/32', '::1/128'],
    orbitalElementsDirectory: undefined,
    trustProxy: 1,
  });
});
