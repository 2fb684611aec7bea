import { deliveryWraps } from '@sealpost/server/features/deliveries/tables';
import { mailReaders } from '@sealpost/server/features/people/mail-tables';
import { migrateTo, migrateToLatest } from '@sealpost/server/platform/database/migrations';
import { createLog } from '@sealpost/server/platform/log';
import { openTestDatabase } from '@sealpost/server/testing/stores';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

const ID = '00000000-0000-4000-8000-000000000000';

// In the tables of release 0.1.0.
const STORED = [
  `insert into users (id, email, display_name, last_active_at, created_at)
   values ('${ID}', 'elena@example.com', 'Elena', now(), now())`,
  `insert into mail_readers values ('${ID}', 'ana@example.com', 'a', true), ('${ID}', 'raj@example.com', 'r', false)`,
  `insert into packages
     (id, owner_id, revision, state, enc_record, condition_tree, repeat_contents, key_cards, created_at, updated_at)
   values ('${ID}', '${ID}', 1, 'delivered', '', '{"id":"all","kind":"and","children":[]}', 'all', false, now(), now())`,
  `insert into snapshots values ('${ID}', '${ID}', '', '', '', now())`,
  `insert into deliveries (id, owner_id, package_id, occurrence, address, status, item_count, created_at)
   select gen_random_uuid(), '${ID}', '${ID}', 1, '', status, 1, now() from unnest(array['expired', 'revoked']) status`,
  `insert into delivery_wraps select id, '${ID}', '', false, '', status, 'envelope' from deliveries`,
];

test('an upgrade keeps stops whole, and deletes the envelopes of revoked deliveries alone', async () => {
  const database = await openTestDatabase(createLog('error'));
  onTestFinished(database.close);
  const { db } = database;
  await migrateTo(database, 1);
  for (const statement of STORED) await db.execute(sql.raw(statement));
  await migrateToLatest(database);

  expect(await db.select().from(mailReaders).orderBy(mailReaders.address)).toMatchObject([
    { stopped: true, childrenStopped: true },
    { stopped: false, childrenStopped: false },
  ]);
  expect(await db.select().from(deliveryWraps).orderBy(deliveryWraps.encName)).toMatchObject([
    { encName: 'expired', envelope: 'envelope' },
    { encName: 'revoked', envelope: null },
  ]);
});
