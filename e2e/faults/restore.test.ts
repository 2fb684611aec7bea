import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '../services/postgres';
import { expect, test } from '../support/api-test';
import { LETTER_AND_PHOTO, minuteAfter, sendLetterAndPhoto, treeDueAt } from '../support/installation';

test('back up, wipe, restore onto PostgreSQL: a pending package is held, released, and decrypts', async ({
  site,
  onTestFinished,
}) => {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  const onPostgres = { DATABASE_URL: postgres.url };
  const embedded = await site.serve();
  const owner = await site.newOwner();
  const dueAt = minuteAfter(25_000);
  const address = await sendLetterAndPhoto(owner, treeDueAt(dueAt));
  expect(await site.run(['backup', 'backup'])).toMatchObject({ code: 0 });
  await embedded.stop('SIGKILL');
  rmSync(site.dataDir, { recursive: true });

  expect(await site.run(['restore', 'backup'], onPostgres)).toMatchObject({ code: 0 });
  await site.serve(onPostgres);
  await sleep(dueAt + 3000 - Date.now());
  expect(await site.smtp.mailTo(address)).toEqual([]);
  expect((await site.run(['held'], onPostgres)).output).toMatch(
    `overdue since ${new Date(dueAt).toISOString()}`,
  );

  await site.run(['release'], onPostgres);
  expect(await site.receive(address)).toMatchObject(LETTER_AND_PHOTO);
  expect(await site.run(['check'], onPostgres)).toMatchObject({ code: 0 });
});
