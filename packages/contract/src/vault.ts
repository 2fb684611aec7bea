import * as z from 'zod';
import { userSchema } from './accounts';
import { idSchema, instantSchema, sealedSchema } from './fields';
import { itemRowSchema } from './items';
import { operatorSchema } from './links';
import { packageRowSchema } from './packages';
import { personRowSchema } from './people';
import type { Route } from './route';
import { verificationSchema } from './verification';

const serverInfoSchema = z.object({
  now: instantSchema,
  /** The public key that envelopes are sealed to; null while the courier cannot be reached. */
  courierKey: z.string().nullable(),
  /** The server doubts its machine's clock, and `now` may be far behind. A device should then go by its own. */
  clockInDoubt: z.boolean().optional(),
  /** Set when mail goes to the local mailbox page instead of to people. */
  mailboxUrl: z.string().nullable(),
  /** Whether an owner may grant themselves a paid plan. */
  selfServePlans: z.boolean(),
  /** Where the links in its mail lead. */
  publicUrl: z.string().optional(),
  /** Who runs this server, and where to write to them, if they have said. */
  operator: operatorSchema.optional(),
});

/** Everything that the server holds for one owner, apart from blobs and deliveries. */
export const sealedVaultSchema = z.object({
  server: serverInfoSchema,
  user: userSchema,
  items: z.array(itemRowSchema),
  people: z.array(personRowSchema),
  packages: z.array(packageRowSchema),
  verifications: z.array(verificationSchema),
});

/** An account keeps this many, the newest. */
export const MAX_DELETION_PROOFS = 10_000;

const deletionProofSchema = z.object({ id: idSchema, proof: sealedSchema(128) });

export type ServerInfo = z.infer<typeof serverInfoSchema>;
export type SealedVault = z.infer<typeof sealedVaultSchema>;

export const vaultRoutes = {
  getServerInfo: {
    method: 'GET',
    path: '/server',
    access: 'public',
    summary: 'The server’s time, courier key and settings.',
    response: serverInfoSchema,
  },
  sync: {
    method: 'GET',
    path: '/sync',
    access: 'signedIn',
    summary:
      'The whole encrypted vault. Reading it changes nothing. If `tag` equals `known`, the items, people and packages are as they were, and are left empty. With `partial`, a reply that has `gone` holds only those that changed since `known`, and `gone` names those that were removed.',
    query: z.object({ known: z.string().max(8000).optional(), partial: z.literal('true').optional() }),
    response: sealedVaultSchema.extend({ tag: z.string(), gone: z.array(idSchema).optional() }),
    longList: 'packages',
  },
  addDeletionProof: {
    method: 'POST',
    path: '/deletion-proofs',
    access: 'owner',
    summary:
      'Before deleting an item, person or package, leave sealed word that the owner meant to. Without it, their other devices report the row as missing.',
    body: deletionProofSchema,
  },
  listDeletionProofs: {
    method: 'GET',
    path: '/deletion-proofs',
    access: 'signedIn',
    summary: 'The account’s newest 10,000 proofs of deletion.',
    response: z.object({ proofs: z.array(deletionProofSchema) }),
  },
} as const satisfies Record<string, Route>;
