import { type MadeCopy, type Move, PLANS, THEMES, type StoredKeys } from '@sealpost/contract';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';

/** A row exists only once its address has been proved by a code. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  /** Gets every warning too. It names no account, so several may share it. */
  secondEmail: text('second_email'),
  passwordHash: text('password_hash'),
  displayName: text('display_name').notNull(),
  plan: text('plan', { enum: PLANS }).notNull().default('free'),
  theme: text('theme', { enum: THEMES }).notNull().default('system'),
  biometricEnabled: boolean('biometric_enabled').notNull().default(false),
  timeZone: text('time_zone'),
  keys: jsonb('keys').$type<StoredKeys>(),
  keyProofHash: text('key_proof_hash'),
  vaultCopy: jsonb('vault_copy').$type<MadeCopy>(),
  move: jsonb('move').$type<Move>(),
  lastActiveAt: instant('last_active_at').notNull(),
  createdAt: instant('created_at').notNull(),
});

export type Owner = typeof users.$inferSelect;
export type Addresses = Pick<Owner, 'email' | 'secondEmail'>;

/** The column of a row that goes when its account is erased. */
export const ownerColumn = () => uuid('owner_id').references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ownerId: ownerColumn().notNull(),
    provedKey: boolean('proved_key').notNull().default(false),
    /** Set for a session that began with an emailed code, which lets it choose a new password for a while. */
    mayResetUntil: instant('may_reset_until'),
    lastUsedAt: instant('last_used_at').notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.lastUsedAt)],
);

/** A session that its device may not know has ended. It outlasts the account, to tell that device of the erasure. */
export const endedSessions = pgTable(
  'ended_sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    /** Null once the account has been erased. */
    ownerId: uuid('owner_id').references(() => users.id, { onDelete: 'set null' }),
    endedAt: instant('ended_at').notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.endedAt)],
);

/** An address that may make one account on a server that is not open to all. */
export const invitations = pgTable('invitations', {
  email: text('email').primaryKey(),
  expiresAt: instant('expires_at').notNull(),
});
