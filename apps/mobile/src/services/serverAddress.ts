import { asciiDigits } from '@sealpost/conditions/digits';
import { Platform } from 'react-native';
import * as z from 'zod';

/** Names without a dot, Bonjour names, and loopback, private and link-local addresses. */
const LOCAL =
  /^([^.:]+|.+\.local|\[(::1|f[cde].*)\]|(127\.\d+|10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;
/** Only a home router resolves these, but iOS treats them as any other name. */
const ROUTER_NAME = /\.(lan|home\.arpa)$/;

const isAtHome = (host: string) => LOCAL.test(host) || ROUTER_NAME.test(host);

/** iOS has `NSAllowsLocalNetworking`. Android allows plain http in a debug build only. */
const allowsHttp = (host: string) => (Platform.OS === 'ios' ? LOCAL.test(host) : __DEV__ && isAtHome(host));

const whyNotHttp = () =>
  Platform.OS === 'ios'
    ? 'This phone blocks plain http:// to that name. Use https://, or the server’s IP address or .local name.'
    : 'This phone blocks plain http://, even at home, so the server needs an https:// address.';

function parse(address: string): URL | undefined {
  try {
    const url = new URL(address);
    return /^https?:$/.test(url.protocol) && !url.username && !/\s/.test(address) ? url : undefined;
  } catch {
    return undefined;
  }
}

/** An address as people type or paste it, down to its origin. */
export const serverAddressSchema = z
  .string()
  .trim()
  .overwrite(asciiDigits)
  .transform((typed, context) => {
    const hasScheme = typed.includes('://');
    const url = parse(hasScheme ? typed : `http://${typed}`);
    const refuse = (message: string) => {
      context.addIssue(message);
      return z.NEVER;
    };
    if (!url) return refuse('Enter an address such as vault.example.org.');
    if (url.protocol === 'https:' || allowsHttp(url.hostname)) return url.origin;
    if (!hasScheme) return new URL(`https://${typed}`).origin;
    return refuse(
      isAtHome(url.hostname)
        ? whyNotHttp()
        : 'Use https://. Over http://, others could read your password on its way.',
    );
  });

/** A server at home often has no https, so the owner is told why plain http was not tried. */
export function noAnswerFrom(origin: string): string {
  const { hostname } = new URL(origin);
  const advice =
    isAtHome(hostname) && !allowsHttp(hostname) ? whyNotHttp() : 'Check the address and your connection.';
  return `No Sealpost server answered at ${origin}. ${advice}`;
}
