import type { Person } from '@sealpost/client';
import { allOf } from '@sealpost/conditions';
import { expect, test } from '../support/api-test';
import { admitDeputy, giveAddress, separateCourier } from '../support/deputies';
import { linkIn } from '../support/mail';
import { openDelivery } from '../support/recipient';
import { addressOf, every, on } from '../support/sending';
import { confirmAs, subjectsFor } from '../support/verifiers';
import { DAY } from '../support/world';
import { confirmEventAs, leaveForEvent } from '../support/events';

test('for 25 years after the owner’s death every letter arrives and opens, with no act of theirs', async ({
  world,
  owner,
  family,
  onTestFinished,
}) => {
  onTestFinished(await separateCourier(world));
  await owner.vault.account.setPlan('personal');
  const { ana, raj, leave } = family;
  const tom = await owner.addPerson('Tom');
  const cards = new Map<string, string>();
  async function addChild(name: string, birthday: string, lastBirthday: string) {
    const child = await owner.addPerson(name, { careOfId: tom.id });
    const letters = {
      recipientIds: [child.id],
      keyCards: true,
      itemIds: [(await owner.addMessage(`For ${name}`)).id],
    };
    await owner.activatePackage({
      ...letters,
      conditionTree: allOf(every('yearly', birthday, { endDate: lastBirthday })),
    });
    cards.set(name, owner.vault.people.keyCardWords(child).join(' '));
    // The first deputy is named after the packages were sealed, and the key must still reach their envelopes.
    return owner.vault.deputies.name(child, raj);
  }
  const lily: Person = await addChild('Lily', '2027-09-06', '2043-09-06');
  await addChild('Max', '2027-04-02', '2039-04-02');
  const last = await owner.addMessage('For Lily');
  const toLily = { recipientIds: [lily.id], keyCards: true };
  await owner.activatePackage({ ...toLily, itemIds: [last.id], conditionTree: allOf(on('2052-01-30')) });
  await leaveForEvent(owner, { recipient: lily, confirmers: [ana], itemIds: [last.id], keyCards: true });
  await leave({ quorum: 2, verifiers: [ana, raj] });
  await confirmAs(world, ana, raj);
  await world.advanceBy(15 * DAY);
  const mailedToOwner = (await world.mailTo(owner.email)).length;

  const opened: string[] = [];
  let read = world.mailbox.mails.length;
  /** Lives until a day, opening each letter to a child that has come. */
  async function liveUntil(day: string) {
    await world.advanceTo(`${day}T12:00:00Z`);
    const arrived = world.mailbox.mails
      .slice(read)
      .filter(({ messageId }) => messageId?.endsWith('.delivery'));
    read = world.mailbox.mails.length;
    for (const mail of arrived) {
      const name = /Lily|Max/.exec(mail.text)?.[0] ?? '';
      const { items } = await openDelivery(world, linkIn(mail) ?? '', { keyCard: cards.get(name) });
      expect(items).toMatchObject([{ title: `For ${name}`, text: 'With all my love.' }]);
      opened.push(`${name} ${mail.sentAt.getUTCFullYear()} ${mail.to}`);
    }
  }
  async function liveThrough(from: number, to: number) {
    for (let year = from; year <= to; year++)
      for (const day of ['04-02', '09-06']) await liveUntil(`${year}-${day}`);
  }

  await liveThrough(2027, 2031);

  // The carer's address dies. Raj hears of Max's failure, and gives each child their own.
  const [lilys, maxs, ninas, lilysNext] = ['lily', 'max', 'nina', 'lily.rossi'].map(
    (name) => `${name}@example.org`,
  );
  world.mailbox.refuse(addressOf(tom));
  await liveUntil('2032-04-03');
  expect(await subjectsFor(world, raj)).toContain('Something from Elena Rossi is still waiting for Max');
  await giveAddress(world, addressOf(raj), 'Max', maxs);
  await giveAddress(world, addressOf(raj), 'Lily', lilys);
  await liveUntil('2032-04-11');
  await liveUntil('2032-09-06');
  await liveThrough(2033, 2036);

  // Raj hands over with the link that he was first sent, and stays the deputy until Nina accepts.
  const firstLink = (await world.linksTo(addressOf(raj), 'v')).find((link) => link.includes('#'));
  const asRaj = await admitDeputy(world, addressOf(raj), firstLink);
  await asRaj.moveRole((await asRaj.read()).appointments[0], { address: ninas, forAnother: true });
  await liveUntil('2036-09-14');
  const asNina = await admitDeputy(world, ninas);
  const { appointments, offers } = await asNina.read();
  expect([appointments, offers[0].names.sort()]).toEqual([[], ['Lily', 'Max']]);
  await asNina.takeOver(offers[0].changeId);
  await expect(admitDeputy(world, addressOf(raj), firstLink).then((former) => former.read())).rejects.toThrow(
    'no longer valid',
  );
  await liveThrough(2037, 2043);

  await liveUntil('2047-06-01');
  await giveAddress(world, ninas, 'Lily', lilysNext);
  // Lily marries.
  await liveUntil('2048-06-20');
  await confirmEventAs(world, ana);
  await liveUntil('2048-06-21');
  await liveUntil('2052-01-30');

  const years = (name: string, from: number, to: number, address: string) =>
    Array.from({ length: to - from + 1 }, (_, passed) => `${name} ${from + passed} ${address}`);
  expect(opened.sort()).toEqual([
    ...years('Lily', 2027, 2031, addressOf(tom)),
    ...years('Lily', 2032, 2043, lilys),
    `Lily 2048 ${lilysNext}`,
    `Lily 2052 ${lilysNext}`,
    ...years('Max', 2027, 2031, addressOf(tom)),
    ...years('Max', 2032, 2039, maxs),
  ]);
  expect(await world.mailTo(owner.email)).toHaveLength(mailedToOwner);
  // Maya never opened hers, and was not hurried.
  expect(await subjectsFor(world, family.maya)).toEqual(
    ['', 'When you are ready: ', 'Still here for you: '].map((lead) => `${lead}For you, from Elena Rossi`),
  );
  expect(
    (await world.mailTo(ninas)).findLast(({ subject }) => subject.startsWith('Can you still'))?.text,
  ).toContain(`Lily: ${lilysNext}`);
});
