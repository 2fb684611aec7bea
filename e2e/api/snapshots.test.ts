import { createApi } from '@sealpost/client';
import { visitDelivery } from '@sealpost/client/recipient';
import { ageCondition, allOf, anyOf, nowCondition } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { describe, expect, test } from '../support/api-test';
import { openDelivery } from '../support/recipient';
import {
  addressOf,
  every,
  lettersAt,
  newestDelivery,
  on,
  refusal,
  scheduleFor,
  sentToAna,
} from '../support/sending';
import { DAY } from '../support/world';

const later = () => allOf(on('2027-03-01'));

describe('a delivery is a snapshot', () => {
  test('a later edit or rename never shows through its link, nor through a resend', async ({
    world,
    owner,
  }) => {
    const { ana, sent, link } = await sentToAna(world, owner);
    const letter = owner.vault.contents.itemsById.get(sent.itemIds[0]);
    const edited = await owner.editMessage(letter, 'Second thoughts.');
    await owner.vault.items.rename(edited, 'Renamed');
    await world.advanceBy(3 * DAY);
    expect(await lettersAt(world, link)).toEqual(['A letter: With all my love.']);
    await owner.vault.deliveries.resend(await newestDelivery(world, owner));
    expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toEqual([
      'A letter: With all my love.',
    ]);
  });

  test('an edit made before the send is what arrives', async ({ world, owner }) => {
    const [ana, letter] = [await owner.addPerson('Ana'), await owner.addMessage()];
    await owner.activatePackage({ itemIds: [letter.id], recipientIds: [ana.id], conditionTree: later() });
    await owner.editMessage(letter, 'Second thoughts.');
    await world.advanceTo('2027-03-02T00:00:00Z');
    expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toEqual([
      'A letter: Second thoughts.',
    ]);
  });
});

describe('deleting', () => {
  test('an item takes it from every link, and ends a link that is left empty', async ({ world, owner }) => {
    const [ana, one, two] = [
      await owner.addPerson('Ana'),
      await owner.addMessage('One', '1'),
      await owner.addMessage('Two', '2'),
    ];
    await owner.activatePackage({ itemIds: [one.id, two.id], recipientIds: [ana.id] });
    const link = await world.linkTo(addressOf(ana));
    expect(await owner.vault.deliveries.linkHolders({ itemId: one.id })).toMatchObject([{ name: 'Ana' }]);
    expect(await owner.vault.deliveries.linkHolders({ itemId: (await owner.addMessage()).id })).toEqual([]);
    await owner.vault.items.remove(one);
    expect(await lettersAt(world, link)).toEqual(['Two: 2']);
    await owner.vault.items.remove(two);
    await expect(visitDelivery(link)).rejects.toMatchObject(refusal('link_invalid', { canRenew: false }));
  });

  test('is refused for a live package’s last item, recipient or age subject', async ({ owner }) => {
    const maya = await owner.addPerson('Maya', { birthDate: '2020-05-17' });
    const conditionTree = allOf(ageCondition({ recipientId: maya.id, years: 18, timeZone: 'UTC' }));
    const paused = await owner.vault.packages.pause(await owner.activatePackage({ conditionTree }));
    const inUse = refusal('in_use', { packageIds: [paused.id] });
    await expect(owner.vault.items.remove({ id: paused.itemIds[0] })).rejects.toMatchObject(inUse);
    await expect(owner.vault.people.remove({ id: paused.recipientIds[0] })).rejects.toMatchObject(inUse);
    await expect(owner.vault.people.remove(maya)).rejects.toMatchObject(inUse);
    await owner.vault.packages.remove(paused);
    await owner.vault.people.remove(maya);
  });

  test('a package cancels its sends and ends its links, keeping their lines in Activity', async ({
    world,
    owner,
  }) => {
    const { ana, active } = await scheduleFor(owner, anyOf(nowCondition(), every('weekly', '2027-01-11')));
    const link = await world.linkTo(addressOf(ana));
    await owner.vault.packages.remove(active);
    await world.advanceBy(10 * DAY);
    expect(await world.linksTo(addressOf(ana))).toEqual([link]);
    await expect(visitDelivery(link)).rejects.toMatchObject(refusal('link_invalid', { canRenew: false }));
    const delivery = await newestDelivery(world, owner);
    expect(delivery).toMatchObject({ status: 'revoked', packageId: active.id });
    await expect(owner.vault.deliveries.resend(delivery)).rejects.toMatchObject(refusal('wrong_state'));
  });

  test('a person or the account ends their links', async ({ world, owner }) => {
    const [first, second] = [await sentToAna(world, owner), await sentToAna(world, owner)];
    await owner.vault.people.remove(first.ana);
    await expect(visitDelivery(first.link)).rejects.toMatchObject(refusal('link_invalid'));
    expect(await lettersAt(world, second.link)).toHaveLength(1);
    await createApi({ baseUrl: world.url, token: owner.token }).call(routes.deleteAccount, {});
    await expect(visitDelivery(second.link)).rejects.toMatchObject(refusal('link_invalid'));
    await world.advanceBy(400 * DAY);
    expect(await world.linksTo(addressOf(second.ana))).toHaveLength(1);
  });
});

describe('a preview', () => {
  test('goes only to the owner, opens like the real one, changes nothing and lasts a day', async ({
    world,
    owner,
  }) => {
    const ana = await owner.addPerson('Ana');
    const draft = await owner.addPackage({
      recipientIds: [ana.id],
      greeting: 'Happy birthday!',
      conditionTree: later(),
    });
    await owner.vault.packages.preview(draft, ana.id);
    const link = await world.linkTo(owner.email);
    expect((await world.mailTo(owner.email)).at(-1)?.text).toMatch(/Happy birthday![^]*Dear Ana,/);
    expect(await visitDelivery(link)).toMatchObject({ isPreview: true, packageName: 'For you' });
    const keyCard = owner.vault.packages.previewWords(draft).join(' ');
    expect((await openDelivery(world, link, { keyCard })).items).toMatchObject([
      { title: 'A letter', text: 'With all my love.' },
    ]);
    expect(await owner.latest(draft)).toEqual(draft);
    expect((await owner.vault.deliveries.list()).deliveries).toEqual([]);

    await world.advanceBy(DAY);
    await expect(visitDelivery(link)).rejects.toMatchObject(refusal('link_invalid', { canRenew: false }));
    await world.advanceBy(30 * DAY);
    expect(await world.linksTo(owner.email)).toEqual([link]);
    expect(await world.mailTo(addressOf(ana))).toEqual([]);
  });
});
