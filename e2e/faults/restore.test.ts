import { allOf } from '@sealpost/conditions';
import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { query, startPostgres } from '../services/postgres';
import { expect, test } from '../support/api-test';
import { LETTER_AND_PHOTO, sendLetterAndPhoto } from '../support/installation';
import { on } from '../support/sending';

test('back up, wipe, restore onto PostgreSQL: a pending package is held, released, and decrypts', async ({
  site,
  onTestFinished,
}) => {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  const onPostgres = { DATABASE_URL: postgres.url };
  const embedded = await site.serve();
  const owner = await site.newOwner();
  const address = await sendLetterAndPhoto(owner, allOf(on('2099-01-01')));
  expect(await site.run(['backup', 'backup'])).toMatchObject({ code: 0 });
  await embedded.stop('SIGKILL');
  rmSync(site.dataDir, { recursive: true });

  for (const command of ['serve', 'check']) {
    expect(await site.run([command], onPostgres)).toEqual({
      code: 1,
      output: expect.stringContaining('There is no vault in the database at DATABASE_URL'),
    });
  }
  expect(await site.run(['restore', 'backup'], onPostgres)).toMatchObject({ code: 0 });
  // Its moment is moved into the past, so that nothing depends on how long all this has taken.
  await query(
    postgres.url,
    `update packages
     set condition_tree = replace(condition_tree::text, '2099-', '2020-')::jsonb, next_due_at = '2020-01-01T09:00Z'`,
  );
  await site.serve(onPostgres);
  await sleep(3000);
  expect(await site.smtp.mailTo(address)).toEqual([]);
  expect((await site.run(['held'], onPostgres)).output).toMatch('overdue since 2020-01-01T09:00');

  await site.run(['release'], onPostgres);
  expect(await site.receive(address)).toMatchObject(LETTER_AND_PHOTO);
  expect(await site.run(['check'], onPostgres)).toMatchObject({ code: 0 });
});
