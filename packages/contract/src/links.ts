// The routes behind emailed links. The public pages import this file alone, which keeps them small.
import * as z from 'zod';
import { codeSchema, emailSchema, idSchema, instantSchema, ITEM_TYPES } from './fields';
import type { Route } from './route';

export { requestedRange } from './byte-range';
export { codeSchema, emailSchema, type ItemType } from './fields';
export { CODE_MINUTES, CODE_TRIES, LINK_DAYS } from './limits';
export * from './refusal';
export * from './route';
export * from './sizes';

/** How long an owner has to refuse a new link to a package that may have been read. */
export const RENEWAL_WAIT_DAYS = 7;

/** What a verifier types to confirm a death. */
export const DEATH_CONFIRMATION = 'I confirm';
export const isDeathConfirmation = (typed: string) =>
  typed.replace(/[^\p{L}]/gu, '').toLowerCase() === DEATH_CONFIRMATION.replace(' ', '').toLowerCase();

export const operatorSchema = z.object({ name: z.string(), email: z.string() });

/** The part of `getServerInfo` that the public pages read. */
export const operatorRoute = {
  method: 'GET',
  path: '/server',
  access: 'public',
  summary: 'Who runs this server.',
  response: z.object({ operator: operatorSchema.optional() }),
} as const satisfies Route;

const byToken = z.object({ token: z.string().max(100) });
const senderSchema = z.object({ senderName: z.string() });

const linkSummarySchema = senderSchema.extend({
  packageId: idSchema,
  recipientId: idSchema,
  /** Opens with the secret in the link's fragment. */
  encName: z.string(),
  /** Where the code goes, mostly hidden. */
  maskedAddress: z.string(),
  keyCard: z.boolean(),
  isPreview: z.boolean(),
  preparedAt: instantSchema,
  expiresAt: instantSchema,
});

const linkContentsSchema = z.object({
  wrappedPackageKey: z.string(),
  encNote: z.string(),
  items: z.array(
    z.object({
      id: idSchema,
      versionId: idSchema,
      type: z.enum(ITEM_TYPES),
      sizeBytes: z.number(),
      encTitle: z.string(),
      encMeta: z.string(),
      /** When this version was stored, which dates a letter that does not carry its day. */
      storedAt: instantSchema.optional(),
      hasThumbnail: z.boolean().optional(),
      /** Under the package key. */
      wrappedItemKey: z.string(),
    }),
  ),
});

/** Nothing here tells of contents or of other people. */
const verifierStatusSchema = z.object({
  answer: z.enum(['died', 'not_true', 'none']),
  /**
   * Of all the sender's packages. `waiting`: a wait is running. `gathering`: none is, and confirmations are needed.
   * `paused` and `closed`: all that names this verifier is paused, or has gone.
   */
  stage: z.enum(['quiet', 'gathering', 'waiting', 'confirmed', 'paused', 'closed']),
  /** The fewest further confirmations that would start a wait. It is 0 only when no package lacks any. */
  confirmationsNeeded: z.int(),
  /** The length of that wait or, if none is needed, of the one that ends next. */
  waitingDays: z.int(),
  waitingUntil: instantSchema.nullable(),
  /** A confirmation from this verifier would count, and whether a package still lacks it. */
  canConfirm: z.boolean(),
  isNeeded: z.boolean(),
  waitEnded: z.boolean(),
  hasSent: z.boolean(),
});

const answeredSchema = verifierStatusSchema.extend({
  /** `not_counted`: no active package took the confirmation. `too_late`: it was taken back after something was sent. */
  effect: z.enum(['recorded', 'not_counted', 'too_late']),
});

const aliveStatusSchema = senderSchema.extend({
  /**
   * `running`: this link can cancel. `another`: a later report is running, which needs a link of its own.
   * `over`: only the app can cancel now. `cancelled` and `closed`: nothing stands.
   */
  state: z.enum(['running', 'another', 'over', 'cancelled', 'closed']),
  /** The end of the wait that ends next. */
  waitingUntil: instantSchema.nullable(),
  waitEnded: z.boolean(),
  /** What the report has sent, and how many of those deliveries are not revoked. */
  packagesSent: z.int(),
  liveLinks: z.int(),
  canRevoke: z.boolean(),
});

const renewalSchema = z.object({
  /** When the new link goes unless the sender refuses. Null if it has gone at once. */
  renewsAt: instantSchema.nullable(),
});

const stopChoiceSchema = z.object({
  stopped: z.boolean(),
  /** Also stop the mail of those in the reader's care. */
  children: z.boolean().optional(),
});

const stoppedSchema = senderSchema.extend({
  stopped: z.boolean(),
  childrenStopped: z.boolean(),
  /** The sender has sent something to this address for someone in its reader's care. */
  isCarer: z.boolean(),
  isVerifier: z.boolean(),
});

export type Renewal = z.infer<typeof renewalSchema>;
export type StopChoice = z.infer<typeof stopChoiceSchema>;
export type MailStop = z.infer<typeof stoppedSchema>;
export type LinkSummary = z.infer<typeof linkSummarySchema>;
export type LinkContents = z.infer<typeof linkContentsSchema>;
export type AliveStatus = z.infer<typeof aliveStatusSchema>;
export type Answered = z.infer<typeof answeredSchema>;
export type VerifierStatus = z.infer<typeof verifierStatusSchema>;

const open = { access: 'public', params: byToken } as const;
const afterCode = { access: 'pass', params: byToken } as const;
const requestCode = { ...open, method: 'POST', summary: 'Mail a code to the address of this link.' } as const;
const enterCode = {
  ...open,
  method: 'POST',
  summary: 'Exchange the code for a pass, to be sent as a bearer token.',
  body: z.object({ code: codeSchema }),
  response: z.object({ pass: z.string() }),
} as const;

export const linkRoutes = {
  getLink: {
    ...open,
    method: 'GET',
    path: '/r/:token/summary',
    summary: 'Who sent a delivery.',
    response: linkSummarySchema,
  },
  requestLinkCode: { ...requestCode, path: '/r/:token/code' },
  enterLinkCode: { ...enterCode, path: '/r/:token/open' },
  getLinkContents: {
    ...afterCode,
    method: 'GET',
    path: '/r/:token/contents',
    summary: 'The wrapped keys and items of a delivery.',
    response: linkContentsSchema,
  },
  markLinkOpened: {
    ...afterCode,
    method: 'POST',
    path: '/r/:token/opened',
    summary: 'Say that the package has been decrypted, which ends its reminders.',
  },
  getLinkBlob: {
    ...afterCode,
    method: 'GET',
    path: '/r/:token/items/:itemId',
    summary: 'The ciphertext of a delivered item. Takes a Range header.',
    params: byToken.extend({ itemId: idSchema }),
    response: 'bytes',
  },
  getLinkThumbnail: {
    ...afterCode,
    method: 'GET',
    path: '/r/:token/items/:itemId/thumbnail',
    summary: 'The sealed thumbnail of a delivered item.',
    params: byToken.extend({ itemId: idSchema }),
    response: z.object({ encThumbnail: z.string() }),
  },
  renewLink: {
    ...open,
    method: 'POST',
    path: '/r/:token/renew',
    summary: 'Mail a new link to the sealed address: at once, or after the sender has had a week to refuse.',
    response: renewalSchema,
  },

  getVerifierLink: {
    ...open,
    method: 'GET',
    path: '/v/:token/summary',
    summary: 'Who named this verifier.',
    response: senderSchema.extend({ maskedAddress: z.string() }),
  },
  requestVerifierCode: { ...requestCode, path: '/v/:token/code' },
  enterVerifierCode: { ...enterCode, path: '/v/:token/open' },
  getVerifierStatus: {
    ...afterCode,
    method: 'GET',
    path: '/v/:token/status',
    summary: 'This verifier’s answer, and what happens next.',
    response: verifierStatusSchema,
  },
  answerAsVerifier: {
    ...afterCode,
    method: 'PUT',
    path: '/v/:token/answer',
    summary: 'Confirm a death, deny it, or withdraw an answer.',
    body: z.discriminatedUnion('answer', [
      z.object({
        answer: z.literal('died'),
        typed: z.string().max(100).refine(isDeathConfirmation, `Type “${DEATH_CONFIRMATION}” to go on.`),
      }),
      z.object({ answer: z.enum(['not_true', 'none']) }),
    ]),
    response: answeredSchema,
  },
  requestVerifierLinks: {
    method: 'POST',
    path: '/report',
    access: 'public',
    summary:
      'Mail a verifier their links again, up to three times a day. The replies are the same for any address.',
    body: z.object({ email: emailSchema }),
  },

  getAliveLink: {
    ...open,
    method: 'GET',
    path: '/alive/:token/summary',
    summary: 'Where the reports of the owner’s death stand, and what this link can do.',
    response: aliveStatusSchema,
  },
  cancelByAliveLink: {
    ...open,
    method: 'POST',
    path: '/alive/:token/cancel',
    summary: '“I’m alive”, from a warning email.',
    response: aliveStatusSchema,
  },
  revokeByAliveLink: {
    ...open,
    method: 'POST',
    path: '/alive/:token/revoke',
    summary: 'Within a day of the cancel, end the links of all that the report had sent.',
    response: aliveStatusSchema,
  },
  renewAliveLink: {
    ...open,
    method: 'POST',
    path: '/alive/:token/renew',
    summary: 'With the link of an earlier report, have the owner mailed one for the report that is running.',
  },

  getStopLink: {
    ...open,
    method: 'GET',
    path: '/stop/:token/summary',
    summary: 'Whether mail from a sender to this reader is stopped.',
    response: stoppedSchema,
  },
  setMailStopped: {
    ...open,
    method: 'PUT',
    path: '/stop/:token/choice',
    summary: 'Stop mail from a sender, or allow it again.',
    body: stopChoiceSchema,
    response: stoppedSchema.extend({
      /** How many emails had waited, and now go. */
      resent: z.int(),
    }),
  },
} as const satisfies Record<string, Route>;
