import { describeStanding, reviewDeathReports, type OpenVault } from '@sealpost/client';
import { visitDelivery } from '@sealpost/client/recipient';
import { visitAliveLink, visitStopLink } from '@sealpost/client/roles';
import { deathStanding } from '@sealpost/contract';
import { describe, expect, test } from '../support/api-test';
import { addressOf, arrivals, refusal } from '../support/sending';
import { admitVerifier, answerAs, confirmAs, reportOn, subjectsFor } from '../support/verifiers';
import { DAY, HOUR, type World } from '../support/world';

const lastMail = async (world: World, address: string) => (await world.mailTo(address)).at(-1)?.text;

async function noticeIn(vault: OpenVault) {
  await vault.refresh();
  return describeStanding(deathStanding(vault.contents), vault.contents, { timeZone: 'UTC' });
}

/** Goes through the app's offers, agreeing to those whose titles match, and gives the titles. */
async function review(vault: OpenVault, agreed: RegExp) {
  const titles: string[] = [];
  await reviewDeathReports({
    vault,
    confirm: async ({ title }) => titles.push(title) > 0 && agreed.test(title),
  });
  return titles;
}

describe('quorums of 2 and 3', () => {
  test('the third is asked and reminded until he confirms, however late', async ({
    world,
    owner,
    family: { ana, raj, sam, maya, leave },
  }) => {
    await leave({ quorum: 2 });
    const unanimous = await leave({ quorum: 3 });
    await confirmAs(world, ana, raj);
    const status = async () => (await admitVerifier(world, sam)).status();
    expect(await status()).toMatchObject({ confirmationsNeeded: 1, isNeeded: true, hasSent: false });

    await world.advanceBy(250 * DAY);
    const reminders = () =>
      world.mailbox.to(addressOf(sam)).filter(({ subject }) => subject.startsWith('We still need'));
    expect(reminders().map(({ sentAt }) => sentAt.toISOString().slice(5, 10))).toEqual([
      '01-17',
      '01-31',
      '03-02',
      '05-01',
      '07-30',
    ]);
    expect(reminders()[0]?.text).toContain('Nothing is passed on until');
    expect(reminders()[1]?.text).toContain('has already been passed on');
    for (const secret of ['If I die', 'Maya', addressOf(maya), addressOf(ana)])
      expect(reminders()[1]?.text).not.toContain(secret);
    expect(await subjectsFor(world, raj)).not.toContain(reminders()[0]?.subject);
    await owner.signInAgain();
    expect((await reportOn(owner, unanimous))?.state).toBe('open');
    expect(await status()).toMatchObject({ stage: 'gathering', isNeeded: true, hasSent: true });
    expect(await visitAliveLink(await world.linkTo(owner.email, 'alive'))).toMatchObject({ state: 'over' });

    expect(await answerAs(world, sam, 'died')).toMatchObject({ stage: 'waiting', confirmationsNeeded: 0 });
    await world.advanceBy(200 * DAY);
    expect(await arrivals(world, maya)).toEqual(['2027-01-24T12:00', '2027-10-01T12:00']);
    expect(reminders()).toHaveLength(5);
  });

  test('someone whom only another package names is asked, and his “Not true” stands until a wait ends', async ({
    world,
    owner,
    family: { ana, sam, leave },
  }) => {
    await leave({ quorum: 1, verifiers: [ana] });
    await leave({ quorum: 1, verifiers: [sam] });
    await confirmAs(world, ana);
    expect(await answerAs(world, sam, 'not_true')).toMatchObject({ answer: 'not_true', stage: 'waiting' });
    expect(await lastMail(world, owner.email)).toContain(`${addressOf(sam)} said it is not true.`);
    await world.advanceBy(20 * DAY);
    expect((await subjectsFor(world, sam)).slice(1)).toEqual(['A question about Elena Rossi']);
    await world.advanceBy(DAY);
    expect((await subjectsFor(world, sam)).at(-1)).toBe('We still need your answer about Elena Rossi');
  });

  test('after a cancel, what has gone holds no later report open', async ({
    world,
    owner,
    family: { ana, raj, leave },
  }) => {
    await leave({ quorum: 1, waitingDays: 1 });
    const second = await leave({ quorum: 2 });
    await confirmAs(world, ana);
    await world.advanceBy(2 * DAY);
    await owner.vault.account.cancelDeathReports();
    expect(await answerAs(world, raj, 'died')).toMatchObject({ waitEnded: false, hasSent: false });
    await world.advanceBy(90 * DAY);
    await owner.signInAgain();
    expect((await reportOn(owner, second))?.state).toBe('rejected');
    expect((await subjectsFor(world, owner)).at(-1)).toBe('The report of your death is closed');
  });
});

describe('waits of 3 and 30 days, on day 17', () => {
  const onDay17 = test.extend<{ day17: void }>({
    day17: [
      async ({ world, family: { ana, raj, leave } }, use) => {
        await leave({ name: 'Passwords', waitingDays: 3 });
        await leave({ name: 'Letters', waitingDays: 30 });
        await confirmAs(world, ana, raj);
        await world.advanceBy(17 * DAY);
        await use();
      },
      { auto: true },
    ],
  });

  onDay17(
    'the mail and its page say what has gone, and cancelling there can revoke it',
    async ({ world, owner, family: { sam, maya } }) => {
      const mail = await lastMail(world, owner.email);
      expect(mail).toContain(`1 package has already been sent because of it, to ${addressOf(maya)}.`);
      expect(mail).not.toMatch(/nothing has been sent/i);
      const link = await visitAliveLink(await world.linkTo(owner.email, 'alive'));
      expect(link).toMatchObject({ state: 'running', packagesSent: 1, canRevoke: false });
      await expect(link.revoke()).rejects.toMatchObject(refusal('link_invalid'));

      for (let times = 0; times < 2; times++)
        expect(await link.cancel()).toMatchObject({ state: 'cancelled', liveLinks: 1, canRevoke: true });
      const delivered = await world.linkTo(addressOf(maya));
      await visitDelivery(delivered);
      for (let times = 0; times < 2; times++)
        expect(await link.revoke()).toMatchObject({ packagesSent: 1, liveLinks: 0 });
      await expect(visitDelivery(delivered)).rejects.toMatchObject(refusal('link_invalid'));
      expect((await subjectsFor(world, sam)).filter((subject) => subject.endsWith('alive'))).toHaveLength(1);
      expect(await lastMail(world, addressOf(sam))).toContain('had already been passed on');
    },
  );

  onDay17(
    'after a cancel from the mail, the app shows who reported and makes its offers once',
    async ({ world, owner, family: { maya } }) => {
      const { vault } = owner;
      expect((await noticeIn(vault)).summary).toBe(
        'Ana made the report. “Passwords” has already been sent. The wait ends on 9 February 2027, 12:00.',
      );
      const link = await visitAliveLink(await world.linkTo(owner.email, 'alive'));
      await link.cancel();
      await world.advanceBy(DAY);
      await expect(link.revoke()).rejects.toMatchObject(refusal('link_invalid'));

      expect(await noticeIn(vault)).toMatchObject({
        title: 'The report of your death is cancelled',
        summary: 'Ana made the report. “Passwords” has already been sent.',
      });
      expect(await review(vault, /Revoke/)).toEqual([
        'Revoke what has been sent?',
        'Remove Ana as a verifier?',
      ]);
      await expect(visitDelivery(await world.linkTo(addressOf(maya)))).rejects.toMatchObject(
        refusal('link_invalid'),
      );
      expect(await review(vault, /./)).toEqual([]);
      expect(await review(await owner.signInAgain(), /./)).toEqual([]);
    },
  );

  onDay17(
    'a withdrawal stops the rest, and everyone is told what it came too late for',
    async ({ world, owner, family: { raj, maya } }) => {
      const { answer } = await admitVerifier(world, raj);
      expect(await answer('none')).toMatchObject({
        effect: 'too_late',
        answer: 'none',
        hasSent: true,
        waitEnded: false,
      });
      expect(await answer('none')).toMatchObject({ effect: 'recorded' });
      expect(
        (await subjectsFor(world, owner)).filter((subject) => subject.includes('taken back')),
      ).toHaveLength(1);
      await world.advanceBy(90 * DAY);
      expect(await arrivals(world, maya)).toHaveLength(1);
      expect(await lastMail(world, owner.email)).toMatch(
        /1 package has already been sent.*Nothing more will be/s,
      );
    },
  );
});

test('an earlier report’s link says that another is running, and has a link for that one mailed', async ({
  world,
  owner,
  family: { ana, leave },
}) => {
  const will = await leave({ quorum: 1 });
  await confirmAs(world, ana);
  const old = await visitAliveLink(await world.linkTo(owner.email, 'alive'));
  await answerAs(world, ana, 'none');
  expect(await old.status()).toMatchObject({ state: 'closed' });
  await expect(old.requestNewLink()).rejects.toMatchObject(refusal('link_invalid'));
  await world.advanceBy(HOUR);
  await confirmAs(world, ana);
  await world.settle();
  expect(await old.status()).toMatchObject({ state: 'another', waitingUntil: '2027-01-24T13:00:00.000Z' });
  await expect(old.cancel()).rejects.toMatchObject(refusal('link_invalid'));

  for (let times = 0; times < 3; times++) await old.requestNewLink();
  await expect(old.requestNewLink()).rejects.toMatchObject(refusal('rate_limited'));
  expect((await subjectsFor(world, owner)).at(-1)).toBe('Your link to cancel the report of your death');
  await (await visitAliveLink(await world.linkTo(owner.email, 'alive'))).cancel();
  expect((await reportOn(owner, will))?.state).toBe('cancelled');
});

test('a confirmation that a pause kept from a package is said not to count, or asked for again', async ({
  world,
  owner,
  family: { ana, leave },
}) => {
  const { packages } = owner.vault;
  const [first, second] = [await leave({ quorum: 1 }), await leave({ quorum: 1, verifiers: [ana] })];
  const { answer } = await admitVerifier(world, ana);
  const paused = [await packages.pause(first), await packages.pause(second)] as const;
  expect(await answer('died')).toMatchObject({ effect: 'not_counted', stage: 'paused' });
  await packages.resume(paused[0]);
  expect(await answer('died')).toMatchObject({ effect: 'recorded', answer: 'died' });
  await packages.resume(paused[1]);
  await world.advanceBy(7 * DAY);
  expect((await subjectsFor(world, ana)).at(-1)).toBe('We still need your answer about Elena Rossi');
});

test('allowing mail again says how much had waited', async ({ world, family: { ana, sam, leave } }) => {
  await leave();
  const stop = await visitStopLink(await world.linkTo(addressOf(sam), 'stop'));
  await stop.setStopped(true);
  await confirmAs(world, ana);
  await world.settle();
  expect(await stop.setStopped(false)).toMatchObject({ resent: 1 });
  expect(await stop.setStopped(false)).toMatchObject({ resent: 0 });
  expect((await subjectsFor(world, sam)).slice(1)).toEqual(['A question about Elena Rossi']);
});

test('a warning leads with the wait that ends first, on the owner’s clock once that is known', async ({
  world,
  owner,
  family: { ana, raj, leave },
}) => {
  await leave({ quorum: 1, waitingDays: 3 });
  await leave({ quorum: 2, waitingDays: 30 });
  await confirmAs(world, ana);
  expect(await lastMail(world, owner.email)).toContain('within 3 days, by 13 January 2027, 12:00 UTC');
  await expect(owner.vault.account.update({ timeZone: 'Mars/Olympus' })).rejects.toMatchObject(
    refusal('invalid_request'),
  );
  await owner.vault.account.update({ timeZone: 'Pacific/Auckland' });
  await world.advanceBy(2 * DAY + 19 * HOUR);
  await confirmAs(world, raj);
  expect((await subjectsFor(world, owner)).at(-1)).toBe('Your death has been reported: 5 hours to cancel');
  const mail = await lastMail(world, owner.email);
  expect(mail).toContain('by 14 January 2027, 01:00 Auckland time');
  expect(mail).toContain('Other packages wait until 12 February 2027, 20:00 Auckland time.');
});
