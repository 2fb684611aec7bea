import { noAnswerFrom, serverAddressSchema } from './serverAddress';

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

describe('in a release build', () => {
  beforeAll(() => void (globalThis.__DEV__ = false));
  afterAll(() => void (globalThis.__DEV__ = true));
  const refusalOf = (typed) => serverAddressSchema.safeParse(typed).error?.issues[0].message;

  test.each(['vault.lan', 'vault.home.arpa'])('%s is tried over https, and the reason is given', (name) => {
    expect(serverAddressSchema.parse(name)).toBe(`https://${name}`);
    expect(noAnswerFrom(`https://${name}`)).toContain('This phone blocks plain http://');
    expect(refusalOf(`http://${name}`)).toContain('This phone blocks plain http://');
  });

  test('only iOS reaches a local address over http', () => {
    const ios = process.env.EXPO_OS === 'ios';
    expect(serverAddressSchema.parse('192.168.1.20:8080')).toBe(
      `${ios ? 'http' : 'https'}://192.168.1.20:8080`,
    );
    expect(refusalOf('http://nas.local')).toEqual(ios ? undefined : expect.stringContaining('even at home'));
    expect(noAnswerFrom('https://vault.example.org')).toContain('Check the address');
  });
});
