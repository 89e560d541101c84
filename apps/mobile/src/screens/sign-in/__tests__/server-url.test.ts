import { serverUrlSchema } from '../server-url.ts';

it.each([
  [' sky.example.org ', 'https://sky.example.org'],
  ['HTTP://sky.local:8080/', 'http://sky.local:8080'],
  ['https://sky.example.org/app/public/roof?from=mail', 'https://sky.example.org'],
  ['http://app', 'http://app'],
])('reads the server address %j', (text, expected) => {
  expect(serverUrlSchema.parse(text)).toBe(expected);
});

it.each(['', 'ftp://sky.example.org', 'https:/sky.example.org'])('rejects %j', (text) => {
  expect(serverUrlSchema.safeParse(text).success).toBe(false);
});
