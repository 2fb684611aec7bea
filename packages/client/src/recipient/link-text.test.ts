import { randomKey, toFragment } from '@sealpost/sealing';
import { expect, test } from 'vitest';
import { readDeliveryLink } from './link-text';

const secret = randomKey();
const token = 'Ab-3_x';
const link = `https://vault.example.com/r/${token}#${toFragment(secret)}`;

test.each([
  ['as sent', link],
  ['with # escaped', link.replace('#', '%23')],
  ['with # escaped twice', link.replace('#', '%2523')],
  ['with a query added', link.replace('#', '?utm_source=mail#')],
  ['quoted over two lines', `> ${link.slice(0, 50)}\r\n> ${link.slice(50)}`],
  ['in a sentence', `Open this: <${link}>. Thanks`],
  ['inside a scanner’s address', `https://scan.example.net/r/check?url=${encodeURIComponent(link)}&data=05`],
])('a link is read %s', (_, text) => {
  expect(readDeliveryLink(text)).toEqual({ token, secret });
});

test('a cut link keeps its token and has no secret', () => {
  expect(readDeliveryLink(link.slice(0, -1))).toEqual({ token, secret: undefined });
  expect(readDeliveryLink(link.split('#')[0])).toEqual({ token, secret: undefined });
  expect(readDeliveryLink('https://example.com/')).toBeUndefined();
});
