// The real command under a wrong clock. The embedded database's own now() is wrong with it.
import { allOf, nowCondition } from '@sealpost/conditions';
import { startPostgres } from '../services/postgres';
import { expect, test } from '../support/api-test';
import { clockShift } from '../support/clock-shift';
import { freePort } from '../support/free-port';
import { treeDueAt } from '../support/installation';
import { until } from '../support/programs';
import { addressOf, every, on, scheduleFor } from '../support/sending';
import { addFamily, confirmAs, reportOn } from '../support/verifiers';
import { DAY, MINUTE } from '../support/world';

const YEAR = 365 * DAY;
const dateIn = (milliseconds) => new Date(Date.now() + milliseconds).toISOString().slice(0, 10);
const problemsAt = async (url) => (await (await fetch(`${url}/health`)).json()).problems;
const untilHealthy = (url) => until('health', async () => (await problemsAt(url)).length === 0);
const untilInDoubt = (url) =>
  until('doubt', async () =>
    (await problemsAt(url)).find((problem) => problem.includes('clock is in doubt')),
  );
const daysLeft = async (owner, will) => {
  const { waitingUntil } = await until('the wait', async () => {
    const report = await reportOn(owner, will);
    return report?.waitingUntil && report;
  });
  return (Date.parse(waitingUntil) - Date.now()) / DAY;
};

test('a clock 20 years ahead, while running and at start, changes nothing', async ({ site }) => {
  const clock = clockShift(site.folder);
  const env = { ...clock.env, REQUESTS_PER_MINUTE: '10' };
  let server = await site.serve(env);
  const owner = await site.newOwner({ plan: 'personal' });
  const letter = await scheduleFor(owner, allOf(on(dateIn(18 * YEAR))));
  const yearly = await scheduleFor(owner, allOf(every('yearly', dateIn(30 * DAY))));
  const sent = await scheduleFor(owner, allOf(nowCondition()));
  await site.smtp.linkTo(addressOf(sent.ana));
  const family = await addFamily(owner);
  const will = await family.leave();
  await confirmAs(site.smtp, family.ana, family.raj);
  await daysLeft(owner, will);
  const schedule = () => Promise.all([letter, yearly].map(({ active }) => owner.latest(active)));
  const before = await schedule();

  clock.set(20 * YEAR);
  expect(await untilInDoubt(site.url)).toMatch('7,300 days ahead');
  const knock = () => fetch(`${site.url}/v/unknown/code`, { method: 'POST' });
  await until('the rate limit', async () => (await knock()).status === 429);
  expect(await site.run(['check'], env)).toMatchObject({
    code: 1,
    output: expect.stringMatching('FAIL  Clock'),
  });
  expect(await site.run(['confirm-time', dateIn(0)], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('Nothing was confirmed'),
  });

  await server.stop('SIGKILL');
  await site.mustRun(['backup', 'copy', '--no-blobs'], env);
  server = await site.serve(env);
  await untilInDoubt(site.url);
  await owner.vault.refresh();
  expect(Math.abs(owner.vault.now() - Date.now())).toBeLessThan(1000);
  // A code is a queued job, and its mail shows that the server has had time to do all else that it took to be due.
  await site.newOwner();
  const { now } = await (await fetch(`${site.url}/server`)).json();
  expect(Math.abs(Date.parse(now) - Date.now())).toBeLessThan(10 * MINUTE);

  clock.set(0);
  await untilHealthy(site.url);
  expect(Number((await knock()).headers.get('retry-after'))).toBeLessThan(120);
  expect(await schedule()).toEqual(before);
  expect(await daysLeft(owner, will)).toBeCloseTo(14, 1);
  for (const person of [letter.ana, yearly.ana, family.maya])
    expect(await site.smtp.mailTo(addressOf(person))).toEqual([]);
  expect(await site.receive(addressOf(sent.ana))).toMatchObject([{ text: 'With all my love.' }]);
  expect(server.output()).not.toMatch('"level":"error"');
});

test('a wait of 90 days that starts under a clock a year behind lasts 90 days', async ({ site }) => {
  const clock = clockShift(site.folder);
  const server = await site.serve(clock.env);
  const owner = await site.newOwner();
  const family = await addFamily(owner);
  const will = await family.leave({ waitingDays: 90 });

  clock.set(-YEAR);
  expect(await untilInDoubt(site.url)).toMatch('365 days behind');
  await confirmAs(site.smtp, family.ana, family.raj);
  expect(await daysLeft(owner, will)).toBeCloseTo(90, 1);
  clock.set(0);
  await untilHealthy(site.url);
  expect(await daysLeft(owner, will)).toBeCloseTo(90, 1);

  // The same, if the wrong clock came to be believed on the way.
  for (const shift of [-YEAR, 0]) {
    clock.set(shift);
    await untilInDoubt(site.url);
    await site.mustRun(['confirm-time', dateIn(shift)], clock.env);
    await owner.signInAgain();
    await site.newOwner();
    await untilHealthy(site.url);
    expect(await daysLeft(owner, will)).toBeCloseTo(90 + shift / DAY, 1);
  }
  expect(await site.smtp.mailTo(addressOf(family.maya))).toEqual([]);
  expect(server.output()).not.toMatch('TimeoutOverflowWarning');
});

test('on PostgreSQL one wrong clock misleads no other process, and one confirmation reaches them all', async ({
  site,
  onTestFinished,
}) => {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  const port = await freePort();
  const urls = [site.url, `http://127.0.0.1:${port}`];
  const clocks = [clockShift(site.folder, 'first'), clockShift(site.folder, 'second')];
  const envs = clocks.map(({ env }) => ({ ...env, DATABASE_URL: postgres.url }));
  await site.serve(envs[0]);
  const owner = await site.newOwner();
  const { ana } = await scheduleFor(owner, treeDueAt(Date.now() + 5 * DAY));

  clocks[1].set(10 * DAY);
  await site.serve({ ...envs[1], PORT: String(port) });
  await untilInDoubt(urls[1]);
  await site.newOwner();
  expect(await problemsAt(urls[0])).toEqual([]);
  expect(await site.smtp.mailTo(addressOf(ana))).toEqual([]);

  // PostgreSQL's own clock stays ten days behind, and the mail goes all the same.
  clocks[0].set(10 * DAY);
  await untilInDoubt(urls[0]);
  await site.mustRun(['confirm-time', dateIn(10 * DAY)], envs[0]);
  expect(await site.receive(addressOf(ana))).toMatchObject([{ text: 'With all my love.' }]);
  await Promise.all(urls.map(untilHealthy));
});
