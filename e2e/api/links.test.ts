import { createApi } from '@sealpost/client';
import { renewDelivery, visitDelivery } from '@sealpost/client/recipient';
import { allOf } from '@sealpost/conditions';
import { routes } from '@sealpost/contract';
import { describe, expect, test } from '../support/api-test';
import { addressOf, every, lettersAt, newestDelivery, refusal, sentToAna } from '../support/sending';
import { DAY, HOUR } from '../support/world';

const ended = (canRenew) => refusal('link_invalid', { canRenew });
const tokenOf = (link) => new URL(link).pathname.split('/')[2];

async function enter(world, link, person) {
  const visit = await visitDelivery(link);
  const pass = await visit.enterCode(await world.codeAfter(addressOf(person), visit.requestCode));
  return { visit, pass, api: createApi({ baseUrl: world.url, token: pass }) };
}

describe('opening', () => {
  test('a scanner that fetches the link three times sends no code and opens nothing', async ({
    world,
    owner,
  }) => {
    const { ana, link } = await sentToAna(world, owner);
    for (let fetches = 0; fetches < 3; fetches++) {
      await fetch(link);
      expect(await visitDelivery(link)).toMatchObject({
        senderName: 'Elena Rossi',
        maskedAddress: 'a•••@example.com',
      });
    }
    expect(await world.mailTo(addressOf(ana))).toHaveLength(1);
    expect(await newestDelivery(world, owner)).toMatchObject({ status: 'sent', openedAt: null });
    const { visit, pass } = await enter(world, link, ana);
    await visit.open(pass);
    expect((await newestDelivery(world, owner)).status).toBe('opened');
  });

  test('a pass opens only its own delivery, and only the items in it', async ({ world, owner }) => {
    const [mine, other] = [await sentToAna(world, owner), await sentToAna(world, owner)];
    const { api } = await enter(world, mine.link, mine.ana);
    const foreign = { token: tokenOf(other.link), itemId: other.sent.itemIds[0] };
    await expect(api.call(routes.getLinkContents, { params: foreign })).rejects.toMatchObject(
      refusal('code_needed'),
    );
    await expect(api.call(routes.getLinkBlob, { params: foreign })).rejects.toMatchObject(
      refusal('code_needed'),
    );
    const params = { ...foreign, token: tokenOf(mine.link) };
    await expect(api.call(routes.getLinkBlob, { params })).rejects.toMatchObject(refusal('not_found'));
  });
});

describe('reminders and expiry', () => {
  test('reminders come after 7 and 23 days, and all their links end together on day 30', async ({
    world,
    owner,
  }) => {
    const { ana } = await sentToAna(world, owner);
    await world.advanceBy(30 * DAY - 1);
    expect(
      world.mailbox.to(addressOf(ana)).map(({ subject, sentAt }) => [subject, sentAt.toISOString()]),
    ).toEqual([
      ['For you, from Elena Rossi', '2027-01-10T12:00:00.000Z'],
      ['Reminder: For you, from Elena Rossi', '2027-01-17T12:00:00.000Z'],
      ['Last reminder: For you, from Elena Rossi', '2027-02-02T12:00:00.000Z'],
    ]);
    const links = await world.linksTo(addressOf(ana));
    for (const link of links) expect((await visitDelivery(link)).expiresAt).toBe('2027-02-09T12:00:00.000Z');
    await world.advanceBy(1);
    for (const link of links) await expect(visitDelivery(link)).rejects.toMatchObject(ended(true));
    expect((await newestDelivery(world, owner)).status).toBe('expired');
  });

  test('an outage over both reminders brings only the last', async ({ world, owner }) => {
    const { ana } = await sentToAna(world, owner);
    await world.outageUntil('2027-02-05T00:00:00Z');
    expect((await world.mailTo(addressOf(ana))).slice(1)).toMatchObject([
      { subject: expect.stringMatching(/^Last reminder/) },
    ]);
  });

  test('a delivery that was opened gets no reminder', async ({ world, owner }) => {
    const { ana, link } = await sentToAna(world, owner);
    await lettersAt(world, link);
    await world.advanceBy(40 * DAY);
    expect(await world.linksTo(addressOf(ana))).toEqual([link]);
    expect((await newestDelivery(world, owner)).status).toBe('opened');
  });
});

describe('renewal', () => {
  test('someone 40 days late gets one new link with no act by the owner, however often they ask', async ({
    world,
    owner,
  }) => {
    const { ana, link } = await sentToAna(world, owner);
    await world.advanceBy(40 * DAY);
    const before = (await world.linksTo(addressOf(ana))).length;
    await Promise.all([renewDelivery(link), renewDelivery(link)]);
    await world.settle();
    await renewDelivery(link);
    const fresh = (await world.linksTo(addressOf(ana))).slice(before);
    expect(fresh).toHaveLength(1);
    expect(await lettersAt(world, fresh[0])).toEqual(['A letter: With all my love.']);
    await expect(visitDelivery(link)).rejects.toMatchObject(ended(true));
    expect((await owner.vault.deliveries.list()).deliveries).toHaveLength(1);
  });

  test('can be asked for again when its mail did not get through', async ({ world, owner }) => {
    const { ana, link } = await sentToAna(world, owner);
    await world.advanceBy(40 * DAY);
    world.mailbox.refuse(addressOf(ana));
    await renewDelivery(link);
    await world.advanceBy(2 * HOUR);
    world.mailbox.accept(addressOf(ana));
    await renewDelivery(link);
    expect(await lettersAt(world, await world.linkTo(addressOf(ana)))).toHaveLength(1);
  });
});

describe('the owner', () => {
  test('revokes a link for good, mid-visit too, with no reminder or renewal after', async ({
    world,
    owner,
  }) => {
    const { ana, link } = await sentToAna(world, owner);
    const { visit, pass } = await enter(world, link, ana);
    expect((await owner.vault.deliveries.revoke(await newestDelivery(world, owner))).status).toBe('revoked');
    await expect(visit.open(pass)).rejects.toMatchObject(ended(false));
    await world.advanceBy(40 * DAY);
    await expect(renewDelivery(link)).rejects.toMatchObject(ended(false));
    expect(await world.linksTo(addressOf(ana))).toEqual([link]);
  });

  test('resends: a new link with a new expiry, which the old links and passes do not open', async ({
    world,
    owner,
  }) => {
    const { ana, link } = await sentToAna(world, owner);
    await world.advanceBy(DAY);
    const { pass } = await enter(world, link, ana);
    await owner.vault.deliveries.resend(await newestDelivery(world, owner));
    const fresh = await visitDelivery(await world.linkTo(addressOf(ana)));
    expect(fresh.expiresAt).toBe('2027-02-10T12:00:00.000Z');
    await expect(fresh.open(pass)).rejects.toMatchObject(refusal('code_needed'));
    await expect(visitDelivery(link)).rejects.toMatchObject(ended(false));
  });

  test('reads Activity in pages, newest first, with none missed or repeated', async ({ world, owner }) => {
    const recipientIds = [];
    for (const name of ['Ana', 'Raj', 'Sam']) recipientIds.push((await owner.addPerson(name)).id);
    await owner.activatePackage({ recipientIds, conditionTree: allOf(every('weekly', '2027-01-11')) });
    await world.advanceBy(18 * 7 * DAY);
    const { deliveries } = await owner.signInAgain();
    const first = await deliveries.list();
    const second = await deliveries.list({ cursor: first.nextCursor });
    const all = [...first.deliveries, ...second.deliveries];
    expect([first.deliveries.length, second.nextCursor, new Set(all.map(({ id }) => id)).size]).toEqual([
      50,
      null,
      54,
    ]);
    expect(all.map(({ occurrence }) => occurrence)).toEqual(
      all.map((_, index) => 18 - Math.floor(index / 3)),
    );
    expect((await deliveries.list({ recipientId: recipientIds[0], status: 'sent' })).deliveries).toHaveLength(
      4,
    );
    await expect(deliveries.list({ cursor: 'nonsense' })).rejects.toMatchObject(refusal('invalid_request'));
  });
});
