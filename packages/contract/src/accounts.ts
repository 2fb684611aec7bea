import { timeZoneSchema } from '@sealpost/conditions';
import * as z from 'zod';
import { madeCopySchema, moveSchema } from './copy-fields';
import { codeSchema, emailSchema, idSchema, instantSchema, sealedSchema } from './fields';
import { PLANS } from './limits';
import type { Route } from './route';
import { nameSchema, passwordSchema } from './text';
import { checkInChoicesSchema, USUAL_CHECK_INS } from './check-ins';

export const THEMES = ['system', 'light', 'dark'] as const;

/** An owner's two addresses. Both get every warning; the main one also names the account. */
export const MAILBOXES = ['main', 'second'] as const;
export type Mailbox = (typeof MAILBOXES)[number];

/** Keyboards differ in how they spell an accent, a quote or an apostrophe. Stored hashes depend on this. */
export const normalisePassword = (typed: string) =>
  typed.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

const kdfParamsSchema = z.object({
  memoryKiB: z.int32().min(1),
  iterations: z.int32().min(1),
  parallelism: z.int32().min(1),
});

const passwordHashSchema = z.object({
  salt: sealedSchema(),
  params: kdfParamsSchema,
  digest: sealedSchema(),
});

const passphraseWrapSchema = z.object({
  kdfSalt: sealedSchema(),
  kdfParams: kdfParamsSchema,
  wrappedMasterKey: sealedSchema(),
});

const recoveryWrapsSchema = z.object({
  recoveryWrappedMasterKey: sealedSchema(),
  wrappedRecoveryKey: sealedSchema(),
});

export const vaultKeysSchema = passphraseWrapSchema.extend({
  ...recoveryWrapsSchema.shape,
  /** The owner's own address and the pinned courier key, where the server cannot change them. */
  encTrusted: sealedSchema(),
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** A copy that release 0.1.0 left on a device has none. */
  secondEmail: z.string().nullable().default(null),
  /** Empty until the owner gives one. Recipients see it, so it is not encrypted. */
  displayName: z.string(),
  plan: z.enum(PLANS),
  storageUsedBytes: z.number(),
  biometricEnabled: z.boolean(),
  theme: z.enum(THEMES),
  /** That of the device which last unlocked the vault. Deadlines in mail are given in it. */
  timeZone: z.string().nullable().default(null),
  checkIns: checkInChoicesSchema.default(USUAL_CHECK_INS),
  /** The latest copy of the whole vault. */
  vaultCopy: madeCopySchema.nullish(),
  /** Set if this vault was brought in from a copy, or is being. */
  move: moveSchema.nullish(),
  createdAt: instantSchema,
  /** Null until a passphrase has been chosen. */
  keys: vaultKeysSchema.nullable(),
});

const sessionSchema = z.object({ token: z.string(), user: userSchema });

const newAddressSchema = z.object({ mailbox: z.enum(MAILBOXES), email: emailSchema });

export type PasswordHash = z.infer<typeof passwordHashSchema>;
export type User = z.infer<typeof userSchema>;
export type StoredKeys = z.infer<typeof vaultKeysSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const accountRoutes = {
  getSignUp: {
    method: 'GET',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Whether anyone can make an account just now, or only an invited address.',
    response: z.object({ open: z.boolean() }),
  },
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code/request',
    access: 'public',
    summary:
      'Mail a sign-in code to an address, or to its account’s second address. Unless sign-up is open, only accounts and invited addresses are mailed. The reply is the same for all.',
    body: z.object({ email: emailSchema, mailbox: z.enum(MAILBOXES).default('main') }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/code/verify',
    access: 'public',
    summary:
      'Sign in by code, making the account if it is new. A password given here replaces the old one, and the owner is told by mail.',
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      password: passwordSchema.optional(),
      /** Used only for a new account. */
      displayName: nameSchema.optional(),
      /** With false, an address that has no account is refused with `no_account`, and its code stays good. */
      create: z.boolean().default(true),
    }),
    response: sessionSchema.extend({ isNew: z.boolean() }),
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in by password.',
    body: z.object({ email: emailSchema, password: z.string().max(256) }),
    response: sessionSchema,
  },
  logout: { method: 'POST', path: '/auth/logout', access: 'signedIn', summary: 'End this session.' },
  proveKey: {
    method: 'POST',
    path: '/auth/unlock',
    access: 'signedIn',
    summary: 'Prove the master key, so that this session may change things.',
    body: z.object({ keyProof: sealedSchema() }),
  },
  resetPassword: {
    method: 'PUT',
    path: '/auth/password',
    access: 'signedIn',
    summary: 'Replace the password, within 10 minutes of signing in by code. It ends no session.',
    body: z.object({ password: passwordSchema }),
  },
  changePassword: {
    method: 'PUT',
    path: '/account/password',
    access: 'owner',
    summary: 'Replace the password, and end every other session.',
    body: z.object({ password: passwordSchema }),
  },
  getPasswordHash: {
    method: 'GET',
    path: '/account/password',
    access: 'signedIn',
    summary:
      'The password’s Argon2id hash, so that a device can refuse an equal passphrase without sending it. Once there is a vault, this needs the master key proved.',
    response: z.object({ hash: passwordHashSchema.nullable() }),
  },
  requestAddressCode: {
    method: 'POST',
    path: '/account/address/code',
    access: 'owner',
    summary: 'Mail a code to an address that is to become the main or the second one.',
    body: newAddressSchema,
  },
  changeAddress: {
    method: 'PUT',
    path: '/account/address',
    access: 'owner',
    summary: 'Set the main or second address. If it replaces one, every other session ends.',
    body: newAddressSchema
      .extend({ code: codeSchema, encTrusted: sealedSchema().optional() })
      .refine(({ mailbox, encTrusted }) => mailbox === 'second' || encTrusted, {
        error: 'A new main address needs the trusted record that holds it.',
      }),
    response: userSchema,
  },
  removeSecondAddress: {
    method: 'DELETE',
    path: '/account/second-address',
    access: 'owner',
    summary: 'Remove the second address, and end every other session.',
    response: userSchema,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    access: 'signedIn',
    summary: 'The user record.',
    response: userSchema,
  },
  createKeys: {
    method: 'POST',
    path: '/account/keys',
    access: 'signedIn',
    summary: 'Store the keys of a new vault, once. This session has then proved the master key.',
    body: z.object({ keys: vaultKeysSchema, keyProof: sealedSchema(), displayName: nameSchema }),
    response: userSchema,
  },
  changePassphrase: {
    method: 'PUT',
    path: '/account/passphrase',
    access: 'owner',
    summary: 'Replace the passphrase wrap, and end every other session.',
    body: passphraseWrapSchema,
    response: userSchema,
  },
  replaceRecoveryKey: {
    method: 'PUT',
    path: '/account/recovery-key',
    access: 'owner',
    summary: 'Replace the wraps of the recovery words, and end every other session.',
    body: recoveryWrapsSchema,
    response: userSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'owner',
    summary: 'Change the display name, preferences or the trusted record.',
    body: z
      .object({
        displayName: nameSchema,
        theme: z.enum(THEMES),
        timeZone: timeZoneSchema,
        biometricEnabled: z.boolean(),
        encTrusted: sealedSchema(),
      })
      .partial(),
    response: userSchema,
  },
  setPlan: {
    method: 'POST',
    path: '/plan',
    access: 'owner',
    summary: 'Record the plan that the billing service granted.',
    body: z.object({ plan: z.enum(PLANS) }),
    response: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    access: 'owner',
    summary: 'Erase the account with all of its rows, blobs and links.',
  },
} as const satisfies Record<string, Route>;
