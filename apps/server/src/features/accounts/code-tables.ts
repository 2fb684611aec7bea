import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumn } from './tables';
import { instant } from '../../platform/database/columns';

/** The latest code asked for a sign-in, a delivery or a verifier. A new request replaces it. */
export const emailCodes = pgTable('email_codes', {
  subject: text('subject').primaryKey(),
  id: uuid('id').notNull().unique(),
  /** Whose link it opens; null for a sign-in. */
  ownerId: ownerColumn(),
  address: text('address').notNull(),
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
