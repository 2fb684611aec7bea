import { listDeliveries } from '@sealpost/server/features/deliveries/activity';
import { migrateTo, migrateToLatest } from '@sealpost/server/platform/database/migrations';
import { createLog } from '@sealpost/server/platform/log';
import { openTestDatabase } from '@sealpost/server/testing/stores';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

const ID = '00000000-0000-4000-8000-000000000000';
const [SENT, OPENED] = ['2026-03-01T09:00:00.000Z', '2026-03-02T09:00:00.000Z'];

// In the tables of release 0.1.0.
const STORED = [
  `insert into users (id, email, display_name, last_active_at, created_at)
   values ('${ID}', 'elena@example.com', 'Elena', now(), now())`,
  `insert into items values ('${ID}', '${ID}', 'message', 'title now', '', '${ID}', now(), now())`,
  `insert into item_versions (id, item_id, enc_meta, blob_key, size_bytes, touched_at)
   values ('${ID}', '${ID}', '', '${ID}', 1, now())`,
  `insert into packages
     (id, owner_id, revision, state, enc_record, condition_tree, repeat_contents, key_cards, created_at, updated_at)
   values ('${ID}', '${ID}', 1, 'delivered', '', '{"id":"all","kind":"and","children":[]}', 'all', false, now(), now())`,
  `insert into snapshots values ('${ID}', '${ID}', '', '', '', now())`,
  `insert into snapshot_items values ('${ID}', '${ID}', 0, 'title then', '')`,
  `insert into deliveries
     (id, owner_id, package_id, occurrence, item_count, created_at, address, status, fail_reason, round, sent_at, opened_at)
   select gen_random_uuid(), '${ID}', '${ID}', 1, 1, now(), * from (values
     ('opened', 'opened', null, 0, '${SENT}'::timestamptz, '${OPENED}'::timestamptz),
     ('deleted', 'revoked', null, 1, '${SENT}', '${OPENED}'),
     ('resent', 'failed', 'address_refused', 1, null, null)) as stored`,
  `insert into delivery_wraps select id, '${ID}', '', true, '', '', '' from deliveries where address <> 'deleted'`,
];

test('an upgrade gives each delivery the history that its row knows, and claims no more', async () => {
  const database = await openTestDatabase(createLog('error'));
  onTestFinished(database.close);
  await migrateTo(database, 1);
  for (const statement of STORED) await database.db.execute(sql.raw(statement));
  await migrateToLatest(database);

  const { deliveries } = await listDeliveries(database.db, ID, {});
  const visited = [
    { kind: 'mailed', firstAt: SENT },
    { kind: 'code_entered', firstAt: OPENED },
  ];
  expect(Object.fromEntries(deliveries.map((delivery) => [delivery.address, delivery]))).toMatchObject({
    opened: {
      status: 'opened',
      items: [{ id: ID, encTitle: 'title then' }],
      history: [{ cause: 'release', keyCard: true, events: visited }],
    },
    deleted: {
      history: [
        {
          cause: 'release',
          keyCard: null,
          events: [...visited, { kind: 'ended', reason: null, firstAt: null }],
        },
      ],
    },
    resent: {
      history: [{ cause: 'unknown', events: [{ kind: 'failed', reason: 'address_refused', firstAt: null }] }],
    },
  });
});
