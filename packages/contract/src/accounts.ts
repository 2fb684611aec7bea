import * as z from 'zod';
import { codeSchema, emailSchema, idSchema, instantSchema, sealedSchema } from './fields';
import { PLANS } from './limits';
import type { Route } from './route';
import { nameSchema, passwordSchema } from './text';

export const THEMES = ['system', 'light', 'dark'] as const;

const passphraseWrapSchema = z.object({
  kdfSalt: sealedSchema(),
  kdfParams: z.object({
    memoryKiB: z.int32().min(1),
    iterations: z.int32().min(1),
    parallelism: z.int32().min(1),
  }),
  wrappedMasterKey: sealedSchema(),
});

const vaultKeysSchema = passphraseWrapSchema.extend({
  recoveryWrappedMasterKey: sealedSchema(),
  wrappedRecoveryKey: sealedSchema(),
  /** The owner's own address and the pinned courier key, where the server cannot change them. */
  encTrusted: sealedSchema(),
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the owner gives one. Recipients see it, so it is not encrypted. */
  displayName: z.string(),
  plan: z.enum(PLANS),
  storageUsedBytes: z.number(),
  biometricEnabled: z.boolean(),
  theme: z.enum(THEMES),
  createdAt: instantSchema,
  /** Null until a passphrase has been chosen. */
  keys: vaultKeysSchema.nullable(),
});

const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type User = z.infer<typeof userSchema>;
export type StoredKeys = z.infer<typeof vaultKeysSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const accountRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code/request',
    access: 'public',
    summary: 'Mail a sign-in code. The reply is the same whether or not the address has an account.',
    body: z.object({ email: emailSchema }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/code/verify',
    access: 'public',
    summary: 'Sign in by code, making the account if it is new. A password given here replaces the old one.',
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      password: passwordSchema.optional(),
      /** Used only for a new account. */
      displayName: nameSchema.optional(),
    }),
    response: sessionSchema,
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
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'owner',
    summary: 'Change the display name, preferences or the trusted record.',
    body: z
      .object({
        displayName: nameSchema,
        theme: z.enum(THEMES),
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
