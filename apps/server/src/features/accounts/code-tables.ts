import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from './tables';
import { instant } from '../../platform/database/columns';

/** The latest code asked for a sign-in, a new address, a delivery or a verifier. A new request replaces it. */
export const emailCodes = pgTable('email_codes', {
  subject: text('subject').primaryKey(),
  id: uuid('id').notNull().unique(),
  /** Whose link or account it is for; null for a sign-in. */
  ownerId: ownerColumn(),
  /** Null for a code that is mailed to nobody. */
  address: text('address'),
  /** Null until the mail is written, because the code is made only then. */
  codeHash: text('code_hash'),
  tries: integer('tries').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

/** Given for a right code, so that a visitor can go on without entering another. */
export const passes = pgTable('passes', {
  tokenHash: text('token_hash').primaryKey(),
  subject: text('subject').notNull(),
  ownerId: ownerColumn(),
  expiresAt: instant('expires_at').notNull(),
});
