import * as z from 'zod';

/** Loopback, private and link-local addresses, and names that only a home network resolves. */
const NEARBY =
  /^(localhost|[^.:]+|.+\.(local|lan|home\.arpa)|\[(::1|f[cde].*)\]|(127\.\d+|10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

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
  .transform((typed, context) => {
    const hasScheme = typed.includes('://');
    const url = parse(hasScheme ? typed : `http://${typed}`);
    const refuse = (message: string) => {
      context.addIssue(message);
      return z.NEVER;
    };
    if (!url) return refuse('Enter an address such as vault.example.org.');
    if (url.protocol === 'https:' || NEARBY.test(url.hostname)) return url.origin;
    if (hasScheme) return refuse('Use https://. Over http://, others could read your password on its way.');
    return new URL(`https://${typed}`).origin;
  });
