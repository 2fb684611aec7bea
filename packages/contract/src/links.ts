// The routes behind emailed links. The public pages import this file alone, which keeps them small.
import * as z from 'zod';
import { codeSchema, emailSchema, idSchema, instantSchema, ITEM_TYPES } from './fields';
import { MAX_PACKAGE_ITEMS } from './limits';
import type { Route } from './route';

export { requestedRange } from './byte-range';
export { codeSchema, emailSchema, type ItemType } from './fields';
export { CODE_MINUTES, CODE_TRIES, LINK_DAYS } from './limits';
export * from './refusal';
export * from './route';
export * from './sizes';

/** What a verifier types to confirm a death. */
export const DEATH_CONFIRMATION = 'I confirm';
export const isDeathConfirmation = (typed: string) =>
  typed.replace(/[^\p{L}]/gu, '').toLowerCase() === DEATH_CONFIRMATION.replace(' ', '').toLowerCase();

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
      /** Under the package key. */
      wrappedItemKey: z.string(),
    }),
  ),
});

/** Nothing here tells of contents or of other people. */
const verifierStatusSchema = z.object({
  answer: z.enum(['died', 'not_true', 'none']),
  /** `paused`: every package that names this verifier is paused, so an answer would count for nothing. */
  stage: z.enum(['quiet', 'gathering', 'waiting', 'confirmed', 'paused']),
  /** The fewest further confirmations that would start a wait. */
  confirmationsNeeded: z.int(),
  waitingDays: z.int(),
  waitingUntil: instantSchema.nullable(),
});

const stoppedSchema = senderSchema.extend({ stopped: z.boolean() });

export type LinkSummary = z.infer<typeof linkSummarySchema>;
export type LinkContents = z.infer<typeof linkContentsSchema>;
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
  getLinkBlob: {
    ...afterCode,
    method: 'GET',
    path: '/r/:token/items/:itemId',
    summary: 'The ciphertext of a delivered item. Takes a Range header.',
    params: byToken.extend({ itemId: idSchema }),
    response: 'bytes',
  },
  confirmReceipt: {
    ...afterCode,
    method: 'POST',
    path: '/r/:token/receipts',
    summary: 'Say that items were saved or read whole. Until all were, an expired link can be renewed.',
    body: z.object({ itemIds: z.array(idSchema).max(MAX_PACKAGE_ITEMS) }),
  },
  renewLink: {
    ...open,
    method: 'POST',
    path: '/r/:token/renew',
    summary: 'Mail a new link, to the sealed address, in place of an expired one.',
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
    response: verifierStatusSchema,
  },
  requestVerifierLinks: {
    method: 'POST',
    path: '/report',
    access: 'public',
    summary: 'Mail a verifier their links again. The reply is the same for any address.',
    body: z.object({ email: emailSchema }),
  },

  getAliveLink: {
    ...open,
    method: 'GET',
    path: '/alive/:token/summary',
    summary: 'The report that this link can cancel.',
    response: senderSchema.extend({ waitingUntil: instantSchema.nullable() }),
  },
  cancelByAliveLink: {
    ...open,
    method: 'POST',
    path: '/alive/:token/cancel',
    summary: '“I’m alive”, from a warning email.',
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
    body: z.object({ stopped: z.boolean() }),
    response: stoppedSchema,
  },
} as const satisfies Record<string, Route>;
