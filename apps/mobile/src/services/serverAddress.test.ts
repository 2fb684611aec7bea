import { serverAddressSchema } from './serverAddress';

test.each([
  ['vault.example.org', 'https://vault.example.org'],
  [' HTTPS://Vault.Example.org/ ', 'https://vault.example.org'],
  ['https://vault.example.org:8443/settings#top', 'https://vault.example.org:8443'],
  ['vault.example.org:80', 'https://vault.example.org:80'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['localhost:8080', 'http://localhost:8080'],
  ['http://nas.local:8080', 'http://nas.local:8080'],
  ['192.168.1.20.example.org', 'https://192.168.1.20.example.org'],
])('%j is the server %s', (typed, origin) => {
  expect(serverAddressSchema.parse(typed)).toBe(origin);
});

test.each([
  ['', /Enter an address/],
  ['my server', /Enter an address/],
  ['ann@example.org', /Enter an address/],
  ['ftp://vault.example.org', /Enter an address/],
  ['http://vault.example.org', /Use https/],
  ['http://172.32.0.1', /Use https/],
])('%j is refused', (typed, reason) => {
  expect(serverAddressSchema.safeParse(typed).error.issues[0].message).toMatch(reason);
});
