import { visitAliveLink } from '@sealpost/client/roles';
import { ageCondition, allOf, anyOf } from '@sealpost/conditions';
import { isRefusal } from '@sealpost/contract';
import { describe, expect, test } from '../support/api-test';
import { linkIn } from '../support/mail';
import { addressOf, arrivals, every, lettersAt, refusal } from '../support/sending';
import { addFamily, admitVerifier, confirmAs, reportOn, subjectsFor } from '../support/verifiers';
import { DAY, HOUR, type World } from '../support/world';

/** The clock starts on 10 January at noon, so a wait that begins at once ends here. */
const END = '2027-01-24T12:00';

const warningsTo = (world: World, address: string) =>
  world.mailbox
    .to(address)
    .filter((mail) => linkIn(mail, 'alive'))
    .map(({ sentAt, subject }) => `${sentAt.toISOString().slice(5, 16)} ${subject}`);

test('the owner is warned and reminded, never answers, and the package goes on day 14 and not before', async ({
  world,
  owner,
  family,
}) => {
  await family.leave();
  await confirmAs(world, family.ana, family.raj);
  await world.advanceTo('2027-01-24T11:59:59.999Z');
  expect(await world.mailTo(addressOf(family.maya))).toEqual([]);
  await world.advanceBy(1);
  expect(await lettersAt(world, await world.linkTo(addressOf(family.maya)))).toEqual([
    'A letter: With all my love.',
  ]);
  expect(warningsTo(world, owner.email)).toEqual([
    '01-10T12:00 Someone has reported your death',
    '01-10T12:00 Your death has been reported: 14 days to cancel',
    '01-17T12:00 7 days left to cancel the report of your death',
    '01-21T12:00 3 days left to cancel the report of your death',
    '01-23T12:00 24 hours left to cancel the report of your death',
  ]);
  const pushed = (await owner.vault.account.notices(0)).map(({ kind }) => kind);
  expect(pushed).toEqual([
    'death_reported',
    'death_wait_began',
    'death_reminder',
    'death_reminder',
    'death_reminder',
  ]);
  expect(await (await admitVerifier(world, family.ana)).status()).toMatchObject({
    answer: 'died',
    stage: 'confirmed',
  });
});

describe('“I’m alive”', () => {
  test('in the app clears every vote and tells the verifiers, and a refresh does not', async ({
    world,
    owner,
    family,
  }) => {
    const wills = [await family.leave(), await family.leave({ quorum: 3 })];
    await confirmAs(world, family.ana, family.raj);
    await owner.signInAgain();
    for (const will of wills)
      expect(await reportOn(owner, will)).toMatchObject({ state: 'open', cancellable: true });
    await owner.vault.account.cancelDeathReports();
    for (const verifier of [family.ana, family.raj, family.sam]) {
      expect(
        (await subjectsFor(world, verifier)).filter((subject) => subject === 'Elena Rossi is alive'),
      ).toHaveLength(1);
    }
    await confirmAs(world, family.sam);
    await world.advanceBy(60 * DAY);
    expect(await arrivals(world, family.maya)).toEqual([]);
  });

  test('works from the first warning’s link in the last millisecond, and then the link is spent', async ({
    world,
    owner,
    family,
  }) => {
    await family.leave();
    await confirmAs(world, family.ana, family.raj);
    await world.advanceTo('2027-01-24T11:59:59.999Z');
    const [link = ''] = await world.linksTo(owner.email, 'alive');
    const visit = await visitAliveLink(link);
    expect(visit).toMatchObject({ senderName: 'Elena Rossi', waitingUntil: `${END}:00.000Z` });
    await visit.cancel();
    await world.advanceBy(30 * DAY);
    expect(await arrivals(world, family.maya)).toEqual([]);
    await confirmAs(world, family.ana);
    await expect(visit.cancel()).rejects.toMatchObject(refusal('link_invalid'));
  });

  test('works in the app years after the wait, when the link has ended with it', async ({
    world,
    owner,
    family,
  }) => {
    const eighteen = ageCondition({ recipientId: family.maya.id, years: 18, timeZone: 'UTC' });
    const will = await family.leave({ tree: (death) => allOf(death, eighteen) });
    await confirmAs(world, family.ana, family.raj);
    await world.advanceTo('2038-05-16T00:00Z');
    const link = await visitAliveLink(await world.linkTo(owner.email, 'alive'));
    expect(link).toMatchObject({ state: 'over', packagesSent: 0 });
    await expect(link.cancel()).rejects.toMatchObject(refusal('link_invalid'));
    await owner.signInAgain();
    expect(await reportOn(owner, will)).toMatchObject({ state: 'confirmed', cancellable: true });
    await owner.vault.account.cancelDeathReports();
    await world.advanceBy(30 * DAY);
    expect(await arrivals(world, family.maya)).toEqual([]);
  });

  test(
    'racing the release, either stops it or is told that it came too late',
    { tags: ['race'] },
    async ({ world }) => {
      const races = [];
      for (let index = 0; index < 6; index++) {
        const owner = await world.newOwner();
        const { ana, maya, leave } = await addFamily(owner);
        const will = await leave({ quorum: 1 });
        await confirmAs(world, ana);
        races.push({
          owner,
          maya,
          will,
          link: await visitAliveLink(await world.linkTo(owner.email, 'alive')),
        });
      }
      await world.advanceTo('2027-01-24T11:59:59.999Z');
      const releasing = world.advanceBy(1);
      const cancels = races.map(async (race, index) => {
        await new Promise((resolve) => setTimeout(resolve, index * index * 4));
        if (index % 2 === 0)
          return race.link.cancel().then(
            () => true,
            (error) => !isRefusal(error, 'link_invalid'),
          );
        await race.owner.vault.account.cancelDeathReports();
        return (await reportOn(race.owner, race.will))?.state === 'cancelled';
      });
      const stopped = await Promise.all(cancels);
      await releasing;
      await world.advanceBy(DAY);
      for (const [index, { maya }] of races.entries())
        expect(await arrivals(world, maya)).toEqual(stopped[index] ? [] : [END]);
    },
  );
});

describe('trouble never uses up the owner’s time', () => {
  test('a closed mailbox does not hold the package back', async ({ world, owner, family }) => {
    await family.leave();
    world.mailbox.refuse(owner.email);
    await confirmAs(world, family.ana, family.raj);
    await world.advanceBy(20 * DAY);
    expect(await arrivals(world, family.maya)).toEqual([END]);
  });

  test('a full mailbox is tried for 72 hours, for the warning and for the last reminder', async ({
    world,
    owner,
    family,
  }) => {
    const will = await family.leave({ waitingDays: 2 });
    world.mailbox.defer(owner.email);
    await confirmAs(world, family.ana, family.raj);
    await world.advanceBy(71 * HOUR);
    expect((await reportOn(owner, will))?.waitingUntil).toBeNull();
    await world.advanceBy(10 * DAY);
    expect(await arrivals(world, family.maya)).toEqual(['2027-01-18T12:00']);
  });

  test.for(['the server', 'the mail server'])(
    'days on which %s was down are not among those 72 hours',
    async (what, { world, owner, family }) => {
      await family.leave({ quorum: 1, waitingDays: 1 });
      world.mailbox.defer(owner.email);
      await confirmAs(world, family.ana);
      await world.settle();
      world.mailbox.unreachable = what === 'the mail server';
      await (what === 'the server' ? world.outageUntil : world.advanceTo)('2027-01-14T12:00Z');
      world.mailbox.unreachable = false;
      await world.advanceBy(HOUR);
      world.mailbox.accept(owner.email);
      await world.advanceBy(DAY);
      expect(await subjectsFor(world, owner)).toEqual(['Your death has been reported: 24 hours to cancel']);
      expect(await arrivals(world, family.maya)).toEqual([]);
    },
  );

  test('while our own mail server is down the wait does not begin', async ({ world, family }) => {
    await family.leave({ quorum: 1, waitingDays: 1 });
    const { answer } = await admitVerifier(world, family.ana);
    world.mailbox.unreachable = true;
    await answer('died');
    await world.advanceBy(4 * DAY);
    expect((await fetch(`${world.url}/health`)).status).toBe(503);
    world.mailbox.unreachable = false;
    await world.advanceBy(2 * DAY);
    expect((await fetch(`${world.url}/health`)).status).toBe(200);
    expect(await arrivals(world, family.maya)).toEqual(['2027-01-15T13:00']);
  });

  test.for([
    ['for 20 days of the 14', '2027-01-11T12:00Z', '2027-01-31T12:00Z'],
    ['from just after the last reminder', '2027-01-23T12:01Z', '2027-01-31T12:00Z'],
    ['from the last minute', '2027-01-24T11:59Z', '2027-01-31T12:00Z'],
  ])(
    'a server that was down %s gives a new reminder and a whole day',
    async ([, from = '', until = ''], { world, owner, family }) => {
      await family.leave();
      await confirmAs(world, family.ana, family.raj);
      await world.advanceTo(from);
      await world.outageUntil(until);
      expect(warningsTo(world, owner.email).at(-1)).toBe(
        '01-31T12:00 24 hours left to cancel the report of your death',
      );
      expect((await visitAliveLink(await world.linkTo(owner.email, 'alive'))).waitingUntil).toBe(
        '2027-02-01T12:00:00.000Z',
      );
      await world.advanceBy(2 * DAY);
      expect(await arrivals(world, family.maya)).toEqual(['2027-02-01T12:00']);
    },
  );

  test('hours of the last day on which the server was down are given back', async ({ world, family }) => {
    await family.leave();
    await confirmAs(world, family.ana, family.raj);
    await world.advanceTo('2027-01-24T06:00Z');
    await world.outageUntil('2027-01-24T16:00Z');
    await world.advanceBy(DAY);
    expect(await arrivals(world, family.maya)).toEqual(['2027-01-24T22:00']);
  });
});

describe('over the years', () => {
  test('“every anniversary after my death” sends on none before it and on each one after', async ({
    world,
    family,
  }) => {
    await family.leave({ tree: (death) => allOf(death, every('yearly', '2027-06-14')) });
    await world.advanceTo('2030-06-05T12:00Z');
    await confirmAs(world, family.ana, family.sam);
    await world.advanceTo('2034-06-15T00:00Z');
    // The one in 2030 fell inside the wait.
    expect(await arrivals(world, family.maya)).toEqual(
      [2031, 2032, 2033, 2034].map((year) => `${year}-06-14T09:00`),
    );
    expect(await lettersAt(world, await world.linkTo(addressOf(family.maya)))).toEqual([
      'A letter: With all my love.',
    ]);
  });

  test.for([
    ['the owner lives', undefined, '2038-05-17T09:00'],
    ['the owner dies first', '2033-03-01T12:00Z', '2033-03-15T12:00'],
    ['the birthday falls inside the wait', '2038-05-10T12:00Z', '2038-05-17T09:00'],
  ])('“at 18, or when I die” sends once if %s', async ([, reportedAt, sentAt], { world, family }) => {
    const eighteen = ageCondition({ recipientId: family.maya.id, years: 18, timeZone: 'UTC' });
    await family.leave({ tree: (death) => anyOf(eighteen, death) });
    if (reportedAt) {
      await world.advanceTo(reportedAt);
      await confirmAs(world, family.ana, family.raj);
    }
    await world.advanceTo('2040-01-01T00:00Z');
    expect(await arrivals(world, family.maya)).toEqual([sentAt]);
  });
});
