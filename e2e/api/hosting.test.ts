import { allOf } from '@sealpost/conditions';
import { requireMailSettingsKept } from '@sealpost/server/cli/kept-settings';
import { writtenVariables } from '@sealpost/server/cli/settings-file';
import { writeFact } from '@sealpost/server/platform/operations/facts';
import { healthCheck } from '@sealpost/server/platform/operations/health';
import { beat, operatorAlerts } from '@sealpost/server/workflows/hosting/alerts';
import { reportMonthly } from '@sealpost/server/workflows/hosting/monthly-report';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { parseEnv } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { expect, test } from '../support/api-test';
import { admitDeputy } from '../support/deputies';
import { admitTrusted, leaveForEvent } from '../support/events';
import { said } from '../support/operator';
import { addressOf, lettersAt, on, scheduleFor, sentToAna } from '../support/sending';
import { addFamily, subjectsFor } from '../support/verifiers';
import { DAY, HOUR, startWorld } from '../support/world';

const operator = { name: 'Pat Rossi', email: 'pat@example.com' };
const RUN_BY_PAT = { OPERATOR_NAME: operator.name, OPERATOR_EMAIL: operator.email };

test('the operator hears of each problem once and of the month, and the heartbeat stops meanwhile', async () => {
  let beats = 0;
  const watcher = createServer((_request, response) => response.end(String(beats++)));
  await once(watcher.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void watcher.close());
  const broken = new Set<string>();
  const health = ['boiler', 'roof'].map((name) =>
    healthCheck(
      name,
      `Mend the ${name}.`,
      async ({ clock }) => broken.has(name) && `The ${name} leaks at ${clock.now().getTime()}.`,
    ),
  );
  const world = await startWorld({
    env: {
      ...RUN_BY_PAT,
      DEFAULT_PLAN: 'personal',
      HEARTBEAT_URL: `http://127.0.0.1:${watcher.address().port}`,
    },
    extraFeatures: [{ health }],
  });
  onTestFinished(world.close);
  const { context } = world;
  const owner = await world.newOwner();
  expect(owner.vault.contents).toMatchObject({ server: { operator }, account: { plan: 'personal' } });

  let read = 0;
  /** What the mail that one round of watching causes says to do. Each round is a new process's. */
  async function watch(alert = operatorAlerts(), on = context) {
    await alert(on);
    const mails = (await world.mailTo(operator.email)).slice(read);
    read += mails.length;
    return mails.map(({ text }) => text.match(/(?<=What to do: )\w+ \w+ \w+/g).join());
  }
  expect(await watch()).toEqual([]);
  await Promise.all([beat(context), reportMonthly(context)]);
  expect(beats).toBe(1);

  broken.add('boiler');
  vi.spyOn(context.mail, 'send').mockResolvedValueOnce({ outcome: 'unreachable', reason: '421' });
  await expect(watch()).rejects.toThrow('was not taken');
  expect(await watch()).toEqual(['Mend the boiler']);
  await world.advanceBy(DAY);
  expect(await watch()).toEqual([]);
  await beat(context);
  expect(beats).toBe(1);
  broken.add('roof');
  expect(await watch()).toEqual(['Mend the roof']);

  broken.clear();
  await watch();
  broken.add('roof');
  expect(await watch()).toEqual([]);
  await world.advanceBy(HOUR);
  await watch();
  broken.add('boiler');
  expect(await watch()).toEqual(['Mend the boiler']);
  broken.clear();

  const failing = new Proxy(context.db, {
    get: () => () => {
      throw new Error('The database is away.');
    },
  });
  const cutOff = {
    ...context,
    db: failing,
    problems: async () => [{ name: 'database', what: 'Away.', advice: 'Start the database.' }],
  };
  const alert = operatorAlerts();
  expect([await watch(alert, cutOff), await watch(alert, cutOff)]).toEqual([['Start the database'], []]);

  await reportMonthly(context);
  await world.advanceBy(29 * DAY);
  await reportMonthly(context);
  await reportMonthly(context);
  expect((await world.mailTo(operator.email)).slice(read)).toMatchObject([
    { subject: expect.stringMatching(/^All is well/), text: expect.stringContaining('It keeps 1 account.') },
  ]);
});

test('status lists the accounts, what is due and what has failed', async ({ world, owner }) => {
  await scheduleFor(owner, allOf(on('2027-01-20')));
  await scheduleFor(owner, allOf(on('2029-01-20')));
  const gone = await owner.addPerson('Ben');
  world.mailbox.refuse(addressOf(gone));
  await owner.activatePackage({ recipientIds: [gone.id] });
  await world.advanceBy(HOUR);
  const status = await said(world, { task: 'status' });
  expect(status).toMatch(new RegExp(`Accounts: 1\\n +${owner.email}  free plan, .*2 active packages`));
  expect(status).toMatch(`Due within 30 days: 1\n        2027-01-20 09:00 UTC  from ${owner.email}`);
  expect(status).toMatch(`from ${owner.email} to ${gone.email}: address refused`);
  expect(status).toMatch('No off-site backup is set');
});

test('a new address is refused until every lasting link has been mailed again, and closing is announced', async () => {
  const world = await startWorld({ env: { ...RUN_BY_PAT, DEFAULT_PLAN: 'personal' } });
  onTestFinished(world.close);
  const { db, settings } = world.context;
  const owner = await world.newOwner();
  const family = await addFamily(owner);
  const { ana: verifier, raj: deputy, sam: confirmer, maya } = family;
  await owner.vault.deputies.name(maya, deputy);
  await family.leave({ verifiers: [verifier, deputy] });
  await leaveForEvent(owner, { recipient: maya, confirmers: [confirmer] });
  const [unopened, opened] = [await sentToAna(world, owner), await sentToAna(world, owner)];
  await lettersAt(world, opened.link);
  await writeFact(db, 'public_url', 'https://old.example.org');
  await writeFact(db, 'smtp_used', 'yes');

  // Nothing here follows a link before it has been pointed back at this server.
  const to = (settings.publicUrl = 'https://new.example.org');
  const start = () => requireMailSettingsKept(db, { ...settings, hasPublicUrl: true, smtp: {} });
  await expect(start()).rejects.toThrow('run “sealpost move”');
  expect(await said(world, { task: 'move', to: 'https://third.example.org', confirmed: true })).toMatch(
    'Stop it first',
  );
  expect(await said(world, { task: 'move', to, confirmed: false })).toMatch(
    'mail 1 owner, 3 trusted contacts and 2 recipients',
  );
  await expect(start()).rejects.toThrow();
  await said(world, { task: 'move', to, confirmed: true });
  await start();
  expect(await said(world, { task: 'move', to, confirmed: true })).toMatch('no link needs mailing again');

  async function newLink(person, kind, has = '') {
    const link = (await world.linksTo(addressOf(person), kind)).find(
      (one) => one.startsWith(to) && one.includes(has),
    );
    return link.replace(to, world.url);
  }
  expect(await lettersAt(world, await newLink(unopened.ana, 'r'))).toHaveLength(1);
  expect(
    await (await admitDeputy(world, addressOf(deputy), await newLink(deputy, 'v', '#'))).ward('Maya'),
  ).toBeDefined();
  await admitTrusted(world, addressOf(verifier), await newLink(verifier, 'v'));
  await admitTrusted(world, addressOf(confirmer), await newLink(confirmer, 'v', '#'));
  expect(await world.linksTo(addressOf(opened.ana))).toHaveLength(1);
  for (const reader of [owner, opened.ana])
    expect(await subjectsFor(world, reader)).toContain('Sealpost has a new address');

  const close = (call) => said(world, { task: 'closing', withdraw: false, confirmed: true, ...call });
  const newest = async ({ email }) => (await world.mailTo(email)).at(-1).text;
  for (const date of ['2027-01-10', '2027-02-30', 'soon', undefined])
    expect(await close({ date })).toMatch('as YYYY-MM-DD');
  expect(await close({ date: '2027-06-30', confirmed: false })).toMatch(
    'This would tell 1 owner and 1 deputy',
  );
  expect(await newest(owner)).not.toMatch('closes');
  await close({ date: '2027-06-30' });
  expect(await newest(owner)).toMatch(
    /closes on 30 June 2027.*Download everything.*Make a sealed copy.*Pat Rossi/s,
  );
  expect(await newest(deputy)).toMatch(/closes on 30 June 2027.*takes the server over/s);
  expect(await newest(verifier)).not.toMatch('closes');
  await close({ withdraw: true });
  for (const reader of [owner, deputy]) expect(await newest(reader)).toMatch('not closing after all');
});

test('a settings file gives back whatever was written to it', () => {
  const variables = {
    OPERATOR_NAME: 'Pat "Pa" O\'Neil #1',
    MAIL_FROM: '"Post, Family" <post@example.org>',
    BACKUP_S3_SECRET_ACCESS_KEY: 'a/b+c=$d\\n',
  };
  expect(parseEnv(writtenVariables(variables))).toEqual(variables);
});
