import { visitTrusted } from '@sealpost/client/roles';
import { allOf, conditionsOfKind, updateCondition } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { createApi } from '@sealpost/client';
import { describe, expect, test } from '../support/api-test';
import { addressFor } from '../support/owner';
import { addressOf, arrivals, refusal } from '../support/sending';
import { databaseDump } from '../support/stored';
import { addFamily, admitVerifier, answerAs, confirmAs, reportOn, subjectsFor } from '../support/verifiers';
import { DAY } from '../support/world';

describe('answers', () => {
  test('every subset of three verifiers sends at exactly the quorums that it meets', async ({ world }) => {
    const families = [];
    for (let subset = 0; subset < 8; subset++) {
      const owner = await world.newOwner();
      const { ana, raj, sam, leave } = await addFamily(owner);
      const wills = [await leave({ quorum: 1 }), await leave({ quorum: 2 }), await leave({ quorum: 3 })];
      const confirming = [ana, raj, sam].filter((_, index) => subset & (1 << index));
      await confirmAs(world, ...confirming);
      families.push({ owner, wills, count: confirming.length });
    }
    await world.advanceBy(60 * DAY);
    for (const { owner, wills, count } of families) {
      for (const [index, will] of wills.entries()) {
        expect((await owner.latest(will)).occurrence, `${count} of ${index + 1}`).toBe(count > index ? 1 : 0);
      }
    }
  });

  test('the first confirmation tells the owner and asks the others, once for all packages', async ({
    world,
    owner,
    family: { ana, raj, leave },
  }) => {
    await leave({ quorum: 2 });
    await leave({ quorum: 3 });
    expect(await answerAs(world, ana, 'died')).toEqual({
      effect: 'recorded',
      canConfirm: true,
      isNeeded: false,
      waitEnded: false,
      hasSent: false,
      answer: 'died',
      stage: 'gathering',
      confirmationsNeeded: 1,
      waitingDays: 14,
      waitingUntil: null,
    });
    expect(await subjectsFor(world, owner)).toEqual(['Someone has reported your death']);
    expect(await owner.vault.account.notices(0)).toMatchObject([{ kind: 'death_reported' }]);
    expect((await subjectsFor(world, raj)).slice(1)).toEqual(['A question about Elena Rossi']);
    expect((await subjectsFor(world, ana)).slice(1)).toEqual([]);
  });

  test(
    'one address is one vote, however often and however fast it is given',
    { tags: ['race'] },
    async ({ world, owner, family: { ana, maya, leave } }) => {
      const will = await leave();
      const { answer } = await admitVerifier(world, ana);
      await Promise.all([answer('died'), answer('died'), answer('died')]);
      await answerAs(world, ana, 'died');
      expect((await reportOn(owner, will))?.confirmedBy).toEqual([ana.id]);
      await world.advanceBy(30 * DAY);
      expect(await arrivals(world, maya)).toEqual([]);
    },
  );

  test('two verifiers cannot come to share an address, however it is typed', async ({ owner }) => {
    const { ana, raj, leave } = await addFamily(owner);
    await leave();
    const email = ` ${addressOf(ana).toUpperCase()} `;
    await expect(owner.vault.people.update(raj, { email })).rejects.toMatchObject({ code: 'not_ready' });
  });

  test('a withdrawal stops the wait, and confirming again starts a whole new one', async ({
    world,
    family: { ana, raj, maya, leave },
  }) => {
    await leave();
    await confirmAs(world, ana, raj);
    await world.advanceTo('2027-01-24T11:00Z');
    expect(await answerAs(world, raj, 'none')).toMatchObject({ stage: 'gathering', waitingUntil: null });
    await world.advanceTo('2027-02-01T12:00Z');
    await confirmAs(world, raj);
    await world.advanceTo('2027-03-01T00:00Z');
    expect(await arrivals(world, maya)).toEqual(['2027-02-15T12:00']);
  });

  test('a report that its only maker takes back is closed, and everyone hears so', async ({
    world,
    owner,
    family: { ana, sam, leave },
  }) => {
    const will = await leave();
    await confirmAs(world, ana);
    expect(await answerAs(world, ana, 'none')).toMatchObject({ answer: 'none', stage: 'quiet' });
    expect(await reportOn(owner, will)).toMatchObject({ state: 'rejected', cancellable: false });
    expect((await subjectsFor(world, owner)).at(-1)).toBe('The report of your death is closed');
    expect((await subjectsFor(world, sam)).at(-1)).toBe('The report about Elena Rossi is closed');
  });

  test('“Not true” is shown to the owner and cancels nothing', async ({
    world,
    owner,
    family: { ana, raj, sam, maya, leave },
  }) => {
    const will = await leave();
    await confirmAs(world, ana, raj);
    expect(await answerAs(world, sam, 'not_true')).toMatchObject({ answer: 'not_true', stage: 'waiting' });
    expect(await reportOn(owner, will)).toMatchObject({ state: 'open', deniedBy: [sam.id] });
    expect((await world.mailTo(owner.email)).at(-1)?.text).toContain(
      `${addressOf(sam)} said it is not true.`,
    );
    await world.advanceBy(14 * DAY);
    expect(await arrivals(world, maya)).toHaveLength(1);
  });

  test('“Not true” before any report alarms nobody, and does not answer a later one', async ({
    world,
    owner,
    family: { ana, sam, leave },
  }) => {
    await leave();
    expect(await answerAs(world, sam, 'not_true')).toMatchObject({ answer: 'not_true', stage: 'quiet' });
    expect(await subjectsFor(world, owner)).toEqual([]);
    await confirmAs(world, ana);
    expect(await (await admitVerifier(world, sam)).status()).toMatchObject({
      answer: 'none',
      stage: 'gathering',
    });
  });

  test('one vote counts for each package that names the verifier, with its own quorum and wait', async ({
    world,
    owner,
    family: { ana, raj, sam, maya, leave },
  }) => {
    await leave({ quorum: 1, waitingDays: 30 });
    await leave({ quorum: 2, waitingDays: 1 });
    const unanimous = await leave({ quorum: 3 });
    const onlySam = await leave({ quorum: 1, verifiers: [sam] });
    await confirmAs(world, ana);
    await world.advanceBy(2 * DAY);
    await confirmAs(world, raj);
    await world.advanceBy(40 * DAY);
    expect(await arrivals(world, maya)).toEqual(['2027-01-13T12:00', '2027-02-09T12:00']);
    expect(await reportOn(owner, unanimous)).toMatchObject({ state: 'open', waitingUntil: null });
    expect(await reportOn(owner, onlySam)).toBeUndefined();
  });

  test('a report short of its quorum ends after 90 days, and can be made again', async ({
    world,
    owner,
    family: { ana, raj, maya, leave },
  }) => {
    const will = await leave();
    await confirmAs(world, ana);
    await world.advanceBy(89 * DAY);
    expect((await reportOn(owner, will))?.state).toBe('open');
    await world.advanceBy(DAY);
    expect((await reportOn(owner, will))?.state).toBe('rejected');
    expect(await answerAs(world, raj, 'died')).toMatchObject({ stage: 'gathering', confirmationsNeeded: 1 });
    await confirmAs(world, ana);
    await world.advanceBy(14 * DAY);
    expect(await arrivals(world, maya)).toHaveLength(1);
  });

  test('an answer needs this verifier’s own code, and a confirmation needs the typed words', async ({
    world,
    owner,
    family: { ana, raj, leave },
  }) => {
    const will = await leave();
    const [anasLink, rajsLink] = [
      await world.linkTo(addressOf(ana), 'v'),
      await world.linkTo(addressOf(raj), 'v'),
    ];
    const visit = await visitTrusted(anasLink);
    const pass = await visit.enterCode(await world.codeAfter(addressOf(ana), visit.requestCode));
    const answer = (link: string, typed: string) =>
      createApi({ baseUrl: world.url, token: pass }).call(routes.answerAsVerifier, {
        params: { token: link.split('/').at(-1) ?? '' },
        body: { answer: 'died', typed },
      });
    await expect(answer(rajsLink, 'I confirm')).rejects.toMatchObject(refusal('code_needed'));
    await expect(answer(anasLink, 'yes')).rejects.toMatchObject(refusal('invalid_request'));
    expect(await reportOn(owner, will)).toBeUndefined();
  });

  test('a verifier cannot raise the alarm without end, but can always take it back', async ({
    world,
    family: { ana, leave },
  }) => {
    await leave();
    const { answer } = await admitVerifier(world, ana);
    for (let times = 0; times < 10; times++) {
      await answer('died');
      await answer('none');
    }
    await expect(answer('died')).rejects.toMatchObject(refusal('rate_limited'));
  });

  test('a scanner that fetches every link three times sends, confirms and cancels nothing', async ({
    world,
    family: { ana, raj, leave },
  }) => {
    await leave();
    await confirmAs(world, ana, raj);
    await world.settle();
    const [before, mailed] = [await databaseDump(world), world.mailbox.mails.length];
    const links = world.mailbox.mails.flatMap(({ text }) => text.match(/http\S+/g) ?? []);
    expect(links.filter((link) => /\/(v|alive)\//.test(link))).toHaveLength(7);
    for (const link of [...links, ...links, ...links]) {
      for (const part of ['', '/summary', '/code', '/answer', '/cancel'])
        await (await fetch(link + part)).arrayBuffer();
    }
    await world.settle();
    expect(world.mailbox.mails).toHaveLength(mailed);
    expect(await databaseDump(world)).toEqual(before);
  });
});

describe('the owner’s changes', () => {
  test('a paused package takes no vote', async ({ world, owner, family: { ana, maya, leave } }) => {
    const paused = await owner.vault.packages.pause(await leave({ quorum: 1 }));
    expect(await answerAs(world, ana, 'died')).toMatchObject({ answer: 'none', stage: 'paused' });
    await owner.vault.packages.resume(paused);
    await world.advanceBy(30 * DAY);
    expect(await arrivals(world, maya)).toEqual([]);
  });

  test('a pause stops the wait, and Resume starts it afresh', async ({
    world,
    owner,
    family: { ana, raj, maya, leave },
  }) => {
    const will = await leave();
    await confirmAs(world, ana, raj);
    await world.advanceBy(13 * DAY);
    const paused = await owner.vault.packages.pause(will);
    await world.advanceTo('2027-03-01T12:00Z');
    await owner.vault.packages.resume(paused);
    await world.advanceBy(20 * DAY);
    expect(await arrivals(world, maya)).toEqual(['2027-03-15T12:00']);
  });

  test('editing the condition clears its votes, and editing the note does not', async ({
    world,
    owner,
    family: { ana, raj, maya, leave },
  }) => {
    const will = await leave();
    await confirmAs(world, ana, raj);
    const noted = await owner.vault.packages.update(will, { note: 'Be kind to each other.' });
    expect((await reportOn(owner, will))?.confirmedBy).toEqual([ana.id, raj.id]);
    const [death] = conditionsOfKind(will.conditionTree, 'death');
    const conditionTree = death
      ? updateCondition(will.conditionTree, { ...death, params: { ...death.params, quorum: 1 } })
      : allOf();
    await owner.vault.packages.update(noted, { conditionTree });
    await world.advanceBy(30 * DAY);
    expect((await reportOn(owner, will))?.state).toBe('cancelled');
    expect(await arrivals(world, maya)).toEqual([]);
  });

  test('a verifier’s new address clears the votes, ends the old link and is invited', async ({
    world,
    owner,
    family: { ana, raj, maya, leave },
  }) => {
    await leave();
    await confirmAs(world, ana, raj);
    const old = await admitVerifier(world, ana);
    const moved = await owner.vault.people.update(ana, { email: addressFor('Ana') });
    await expect(old.answer('died')).rejects.toMatchObject(refusal('link_invalid'));
    expect(await (await admitVerifier(world, moved)).status()).toMatchObject({
      stage: 'quiet',
      confirmationsNeeded: 2,
    });
    await world.advanceBy(30 * DAY);
    expect(await arrivals(world, maya)).toEqual([]);
  });
});
