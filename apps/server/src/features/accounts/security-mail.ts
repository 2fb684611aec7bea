import { compact, difference } from 'es-toolkit';
import type { Context, Database } from '../../platform/context';
import { maskedAddress } from '../../platform/mail/masked-address';
import { defineMail } from '../../platform/outbox/outbox';
import type { Addresses } from './tables';

const SIGNED_OUT = 'Every other device has been signed out.';
const VAULT_WAS_OPEN =
  'If this wasn’t you, someone has opened your vault. Contact the person who runs this server at once.';
const ALL_GONE =
  'Its items, people and packages have been erased. Nothing more will be sent, and links already sent no longer work.';

/** Each is a subject and its paragraphs. Queued mail refers to these names, so they must not change. */
const notices = {
  'password-reset': () => [
    'Your Sealpost password was replaced',
    'A new password was chosen with a code that we emailed. Your vault’s passphrase is as it was, and devices that were signed in still are.',
    'If this wasn’t you, someone can read your email, though that does not open your vault. In Sealpost’s Settings, change your email address and then your password. Each signs all other devices out.',
  ],
  'password-changed': () => ['Your Sealpost password was changed', SIGNED_OUT, VAULT_WAS_OPEN],
  'passphrase-changed': () => [
    'Your vault’s passphrase was changed',
    `${SIGNED_OUT} Your recovery words are as they were.`,
    VAULT_WAS_OPEN,
  ],
  'words-replaced': () => [
    'Your vault has new recovery words',
    `They replace the old words. ${SIGNED_OUT}`,
    VAULT_WAS_OPEN,
  ],
  'main-changed': ({ email }: Addresses) => [
    'Your Sealpost address was changed',
    `You now sign in as ${email}, and warnings go there. Codes and “I’m alive” links that were mailed before no longer work. ${SIGNED_OUT}`,
    VAULT_WAS_OPEN,
  ],
  'second-changed': ({ secondEmail }: Addresses) => [
    `Your Sealpost account has ${secondEmail ? 'a new' : 'no'} second address`,
    secondEmail
      ? `From now on, the second address that gets every warning is ${secondEmail}.`
      : 'It was removed, so warnings go to your main address only.',
    VAULT_WAS_OPEN,
  ],
  'erased-by-owner': () => ['Your Sealpost account was deleted', ALL_GONE, VAULT_WAS_OPEN],
  'erased-by-operator': () => [
    'Your Sealpost account was deleted',
    'The person who runs this server deleted it.',
    ALL_GONE,
  ],
} satisfies Record<string, (shown: Addresses) => [string, ...string[]]>;

export type SecurityEvent = keyof typeof notices;
export const SECURITY_EVENTS = Object.keys(notices);

/** It holds its address, which may belong to no account by the time that it is sent. */
const securityMail = defineMail<{ event: SecurityEvent; to: string; shown: Addresses }>({
  name: 'security-notice',
  lane: 'urgent',
  async write({ settings }, { event, to, shown }) {
    const [subject, ...paragraphs] = notices[event](shown);
    const small = `This is about the account ${shown.email} at ${new URL(settings.publicUrl).host}.`;
    return { to, subject, heading: subject, blocks: [...paragraphs, { small }] };
  },
});

/** Tells every address that the account has, and any that it had `before` the change. */
export function tellOfChange(
  context: Context,
  tx: Database,
  event: SecurityEvent,
  { email, secondEmail }: Addresses,
  before?: Addresses,
): Promise<void> {
  const present = compact([email, secondEmail]);
  const givenUp = difference(compact([before?.email, before?.secondEmail]), present);
  // A stranger may hold a mailbox that was given up, and should not learn its successor.
  const masked = { email: maskedAddress(email), secondEmail: secondEmail && maskedAddress(secondEmail) };
  return securityMail.queue(context, tx, [
    ...present.map((to) => ({ event, to, shown: { email, secondEmail } })),
    ...givenUp.map((to) => ({ event, to, shown: masked })),
  ]);
}
