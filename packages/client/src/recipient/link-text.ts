import { parseFragment, toFragment, type Key } from '@sealpost/sealing';

interface DeliveryLink {
  token: string;
  /** Undefined when the part after the `#` is missing or cut. */
  secret: Key | undefined;
}

/**
 * Finds a delivery's link in what a mail program made of it: broken over lines, with its `#` escaped,
 * or wrapped inside a scanner's address.
 */
export function readDeliveryLink(text: string): DeliveryLink | undefined {
  const plain = text
    .replace(/\n[> ]*|\s/g, '')
    .replace(/%(?:25)*(23|2F)/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const links = Array.from(
    plain.matchAll(/\/r\/([\w-]+)(?=[^#]*(#.{0,53})?)/g),
    ([, token = '', fragment = '']) => ({
      token,
      secret: parseFragment(fragment),
    }),
  );
  return links.findLast((link) => link.secret) ?? links[0];
}

export const pathOfLink = ({ token, secret }: DeliveryLink) =>
  `/r/${token}${secret ? `#${toFragment(secret)}` : ''}`;
