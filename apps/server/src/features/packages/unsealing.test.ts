import { allOf, anyOf, dateCondition, manualCondition } from '@sealpost/conditions';
import { goesByItself } from '@sealpost/contract';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { migrateTo, migrateToLatest } from '../../platform/database/migrations';
import { createLog } from '../../platform/log';
import { openTestDatabase } from '../../testing/stores';
import { packages } from './tables';

const tap = manualCondition();
const day = dateCondition({ date: '2040-01-01', time: '09:00', timeZone: 'UTC' });
const TREES = [
  allOf(tap),
  anyOf(tap),
  allOf(day),
  allOf(tap, day),
  anyOf(tap, day),
  anyOf(allOf(day, tap)),
  allOf(day, anyOf(tap, day)),
];

test('of what 0.1.0 sealed, only packages that go by themselves keep their keys', async ({
  onTestFinished,
}) => {
  const database = await openTestDatabase(createLog('error'));
  onTestFinished(() => database.close());
  const { db } = database;
  await migrateTo(database, 1);
  const ownerId = randomUUID();
  await db.execute(
    sql`insert into users (id, email, display_name, created_at, last_active_at) values (${ownerId}, 'a@example.com', 'A', now(), now())`,
  );
  for (const tree of TREES) {
    await db.execute(sql`
      insert into packages (id, owner_id, revision, state, enc_record, condition_tree, repeat_contents, key_cards,
                            wrapped_keys, manual_at, created_at, updated_at)
      select gen_random_uuid(), ${ownerId}::uuid, 1, state, 'a', ${JSON.stringify(tree)}::text::jsonb, 'everything', false,
             'keys', tapped, now(), now()
      from unnest(array['active', 'paused', 'delivered']) state, unnest(array[null, now()]) tapped`);
  }

  await migrateToLatest(database);
  const rows = await db.select().from(packages);
  expect(rows).toHaveLength(TREES.length * 6);
  expect(rows.map((row) => row.wrappedKeys !== null)).toEqual(rows.map(goesByItself));
});
