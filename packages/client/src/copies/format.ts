// What a copy holds. This is a stored format: see docs/file-format.md before changing it.
import { digestOf } from '@sealpost/sealing';
import * as z from 'zod';

export const COPY_FORMAT = 'sealpost-copy';
export const COPY_VERSION = 1;

/** Room for two files an item, and for what macOS adds beside each. */
export const MAX_COPY_FILES = 20_000;

const copiedItemSchema = z.object({
  id: z.string(),
  type: z.string(),
  versionId: z.string(),
  /** Of the ciphertext. */
  sizeBytes: z.int().min(1),
  encTitle: z.string(),
  encMeta: z.string(),
});

const stamp = { id: z.string(), madeAt: z.iso.datetime() };

const vaultManifestSchema = z.object({
  kind: z.literal('vault'),
  ...stamp,
  /** The two wraps of the master key are bound to it. */
  accountId: z.string(),
  keys: z.object({
    kdfSalt: z.string(),
    kdfParams: z.object({ memoryKiB: z.number(), iterations: z.number(), parallelism: z.number() }),
    wrappedMasterKey: z.string(),
    recoveryWrappedMasterKey: z.string(),
  }),
  encContents: z.string(),
});

const sealedManifestSchema = z.object({
  kind: z.literal('sealed'),
  ...stamp,
  items: z.array(copiedItemSchema),
  /** One record for each send, in no telling order. A slip is tried on them all. */
  encSends: z.array(z.string()),
});

export const manifestSchema = z.discriminatedUnion('kind', [vaultManifestSchema, sealedManifestSchema]);

/** Items whose content the server did not have when the copy was made. */
const leftOutSchema = z.array(
  z.object({ id: z.string(), title: z.string(), why: z.enum(['uploading', 'damaged']) }),
);

export const vaultContentsSchema = z.object({
  ownerName: z.string(),
  items: z.array(
    copiedItemSchema.extend({ wrappedItemKey: z.string(), createdAt: z.string(), updatedAt: z.string() }),
  ),
  leftOut: leftOutSchema,
  /** The people and packages, in words for a person to read. */
  overview: z.string(),
  /** The rows, progress and history that a server needs to take the vault in. */
  state: z.unknown(),
});

export const sendSchema = z.object({
  senderName: z.string(),
  /** As on the outside of its slip. */
  label: z.string(),
  packageName: z.string(),
  note: z.string(),
  /** In the order to show them, each with its item key in text form. */
  items: z.array(z.object({ id: z.string(), key: z.string(), createdAt: z.string() })),
  leftOut: leftOutSchema,
});

export type CopiedItem = z.infer<typeof copiedItemSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type VaultContents = z.infer<typeof vaultContentsSchema>;
export type SendRecord = z.infer<typeof sendSchema>;

/** Tells damage from a wrong passphrase, also in a folder, where the ZIP's own checksums are gone. */
export const checksumOf = (manifest: unknown) => digestOf(JSON.stringify(manifest));

export const manifestText = (copy: Manifest) =>
  JSON.stringify({ format: COPY_FORMAT, version: COPY_VERSION, checksum: checksumOf(copy), copy });
