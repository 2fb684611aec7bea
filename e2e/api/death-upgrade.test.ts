import { sql } from 'drizzle-orm';
import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/api-test';
import { addFamily, confirmAs, reportOn, subjectsFor } from '../support/verifiers';
import { DAY } from '../support/world';

const MIGRATION = new URL('../../apps/server/migrations/0009_one_death_standing.sql', import.meta.url);

test('reports that release 0.1.0 stored learn what they sent, who is needed, and whether the owner came back', async ({
  world,
  owner,
  family: { ana, raj, sam, leave },
}) => {
  const gone = await leave({ quorum: 1, waitingDays: 1, verifiers: [ana] });
  await leave({ quorum: 2, verifiers: [ana, raj] });
  await leave({ quorum: 1, verifiers: [sam] });
  const survivor = await world.newOwner();
  const theirs = await addFamily(survivor);
  const mistaken = await theirs.leave({ quorum: 1, waitingDays: 1 });
  await confirmAs(world, ana, theirs.ana);
  await world.advanceBy(3 * DAY);
  await survivor.signInAgain();

  const { db } = world.context;
  await db.execute(sql`update verification_requests set sends = default`);
  await db.execute(sql`update verifiers set times_asked = default, remind_at = null`);
  const statements = (await readFile(MIGRATION, 'utf8')).split('--> statement-breakpoint');
  for (const statement of statements.filter((text) => /^UPDATE/m.test(text)))
    await db.execute(sql.raw(statement));

  expect(await reportOn(owner, gone)).toMatchObject({ sends: 1, liveLinks: 1, cancelledAt: null });
  expect((await reportOn(survivor, mistaken))?.cancelledAt).toBe('2027-01-13T12:00:00.000Z');
  await world.advanceBy(4 * DAY);
  const question = 'A question about Elena Rossi';
  expect((await subjectsFor(world, raj)).slice(1)).toEqual([
    question,
    'We still need your answer about Elena Rossi',
  ]);
  // That release would not have asked Sam, whom no reported package names, so he gets the question and no reminder.
  expect((await subjectsFor(world, sam)).slice(1)).toEqual([question, question]);
});
