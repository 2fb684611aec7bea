// The kinds of value that a setting can hold. No message quotes a value, which may hold a password.
import { emailSchema } from '@sealpost/contract/fields';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

export const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

export const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, error: `must be an address like ${example}`, abort: true });

export const origin = (example: string) =>
  address(/^https?$/, example)
    .refine((url) => new URL(url).pathname === '/', `must have no path, like ${example}`)
    .transform((url) => new URL(url).origin);

/** In `user:123/abc@host` the slash ends the host's part, so `user` would pass for the host and 123 for its port. */
const hasCutLogin = (url: string) => /^\w+:\/\/[^/?#]*[/?#].*@/.test(url.replace(/[?&]\w+=[^&]*/g, ''));

const ENCODE =
  'must have its user and password percent-encoded: write / as %2F, # as %23, ? as %3F and % as %25';

/** An address that may hold a user and a password. */
export const addressWithLogin = (protocol: RegExp, example: string) =>
  z
    .string()
    .refine((url) => !hasCutLogin(url), ENCODE)
    .pipe(address(protocol, example));

/** The same, where we decode the two ourselves. */
export const mailServer = (protocol: RegExp, example: string) =>
  addressWithLogin(protocol, example).refine((url) => !attempt(() => decodeURIComponent(url))[0], ENCODE);

export const plainName = z
  .string()
  .max(100, 'must be at most 100 characters')
  .regex(/^\P{Cc}*$/u, 'must be on one line');

/** `post@example.org`, or `Family Post <post@example.org>`. */
export const mailbox = (example: string) =>
  z.string().transform((typed, context) => {
    const [, name, bare = typed] = /^"?(.*?)"?\s*<([^<>]+)>$/.exec(typed) ?? [];
    const { data: email } = emailSchema.safeParse(bare);
    if (email) return { name: name || undefined, email };
    context.addIssue(`must be one email address, like ${example}`);
    return z.NEVER;
  });
