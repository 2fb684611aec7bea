import { PLANS, THEMES, type StoredKeys } from '@sealpost/contract';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/** A row exists only once its address has been proved by a code. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash'),
  displayName: text('display_name').notNull(),
  plan: text('plan', { enum: PLANS }).notNull().default('free'),
  theme: text('theme', { enum: THEMES }).notNull().default('system'),
  biometricEnabled: boolean('biometric_enabled').notNull().default(false),
  keys: jsonb('keys').$type<StoredKeys>(),
  keyProofHash: text('key_proof_hash'),
  lastActiveAt: instant('last_active_at').notNull(),
  createdAt: instant('created_at').notNull(),
});

export type Owner = typeof users.$inferSelect;

/** The column of a row that goes when its account is erased. */
export const ownerColumn = () => uuid('owner_id').references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ownerId: ownerColumn().notNull(),
    provedKey: boolean('proved_key').notNull().default(false),
    lastUsedAt: instant('last_used_at').notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.lastUsedAt)],
);
