import { requestSignInCode, signInWithCode, signInWithPassword } from '@sealpost/client';
import { visitAliveLink } from '@sealpost/client/roles';
import { routes, type Mailbox } from '@sealpost/contract';
import { openRecord, keyFromText } from '@sealpost/sealing';
import { describe, expect, test } from '../support/api-test';
import { enterByCode, visitorOf } from '../support/code-sign-in';
import type { Owner } from '../support/owner';
import { refusal } from '../support/sending';
import { confirmAs, reportOn, subjectsFor } from '../support/verifiers';
import { DAY, HOUR, type World } from '../support/world';

const NEW = 'new@example.org';
const SECOND = 'second@example.org';

const codeFor = (world: World, { vault }: Owner, mailbox: Mailbox, email: string) =>
  world.codeAfter(email, () => vault.account.requestAddressCode(mailbox, email));
const setAddress = async (world: World, owner: Owner, mailbox: Mailbox, email: string) =>
  owner.vault.account.setAddress(mailbox, email, await codeFor(world, owner, mailbox, email));

describe('a new main address', () => {
  test('needs nothing from the old mailbox, and ends all that came through it', async ({ world, owner }) => {
    const intruder = await enterByCode(world, owner.email);
    const oldCode = await world.codeAfter(owner.email, () =>
      requestSignInCode(visitorOf(world), owner.email),
    );
    const code = await codeFor(world, owner, 'main', NEW);
    await owner.vault.account.setAddress('main', NEW, code);
    // As after a lost reply.
    await owner.vault.account.setAddress('main', NEW, code);

    const { user } = await signInWithPassword(visitorOf(world), NEW, owner.password);
    const masterKey = keyFromText(owner.vault.deviceKey());
    expect(
      openRecord(masterKey, 'trusted', user.id, user.keys!.encTrusted, { parse: (it) => it }),
    ).toMatchObject({
      email: NEW,
      courierKeyId: expect.any(String),
    });
    await expect(intruder.api.call(routes.getAccount, {})).rejects.toMatchObject(refusal('signed_out'));
    await expect(owner.openOnAnotherDevice()).rejects.toMatchObject(refusal('wrong_credentials'));
    await expect(
      signInWithCode(visitorOf(world), { email: owner.email, code: oldCode }),
    ).rejects.toMatchObject(refusal('wrong_code'));
    for (const email of [owner.email, NEW])
      expect(await subjectsFor(world, { email })).toEqual(['Your Sealpost address was changed']);
    expect(world.mailbox.to(owner.email).at(-1)?.text).not.toContain(NEW);
  });

  test('needs the code that went to that very address', async ({ world, owner }) => {
    const code = await codeFor(world, owner, 'main', NEW);
    await expect(owner.vault.account.setAddress('main', SECOND, code)).rejects.toMatchObject(
      refusal('wrong_code'),
    );
    await owner.vault.refresh();
    expect(owner.vault.contents.account.email).toBe(owner.email);
  });

  test('cannot be another vault’s, which only the code’s reader learns', async ({ world, owner }) => {
    const other = await world.newOwner();
    const code = await codeFor(world, owner, 'main', other.email);
    await expect(owner.vault.account.setAddress('main', other.email, code)).rejects.toMatchObject(
      refusal('already_exists'),
    );
    await setAddress(world, owner, 'second', other.email);
    expect((await enterByCode(world, other.email)).user.id).toBe(other.vault.contents.account.id);

    await enterByCode(world, NEW);
    await setAddress(world, owner, 'main', NEW);
    expect((await enterByCode(world, NEW)).user.id).toBe(owner.vault.contents.account.id);
  });

  test('gets the link that cancels an open report, and the old mailbox loses it', async ({
    world,
    owner,
    family,
  }) => {
    const will = await family.leave();
    await confirmAs(world, family.ana, family.raj);
    const oldLink = await world.linkTo(owner.email, 'alive');
    await setAddress(world, owner, 'main', NEW);

    await expect(visitAliveLink(oldLink)).rejects.toMatchObject(refusal('link_invalid'));
    await (await visitAliveLink(await world.linkTo(NEW, 'alive'))).cancel();
    expect((await reportOn(owner, will))?.state).toBe('cancelled');
  });
});

describe('a second address', () => {
  test('signs in an owner who lost mailbox and password, and can become the main one', async ({
    world,
    owner,
  }) => {
    await setAddress(world, owner, 'second', SECOND);
    expect((await enterByCode(world, owner.email, SECOND)).user).toMatchObject({ secondEmail: SECOND });
    await expect(owner.vault.account.requestAddressCode('second', owner.email)).rejects.toMatchObject(
      refusal('already_exists'),
    );
    await setAddress(world, owner, 'main', SECOND);
    expect(owner.vault.contents.account).toMatchObject({ email: SECOND, secondEmail: null });
  });

  test('that is removed is told, and keeps no code or session', async ({ world, owner }) => {
    await setAddress(world, owner, 'second', SECOND);
    const { api } = await enterByCode(world, owner.email, SECOND);
    const code = await world.codeAfter(SECOND, () =>
      requestSignInCode(visitorOf(world), owner.email, 'second'),
    );
    await owner.vault.account.removeSecondAddress();

    await expect(api.call(routes.getAccount, {})).rejects.toMatchObject(refusal('signed_out'));
    await expect(signInWithCode(visitorOf(world), { email: owner.email, code })).rejects.toMatchObject(
      refusal('wrong_code'),
    );
    expect((await subjectsFor(world, { email: SECOND })).at(-1)).toBe(
      'Your Sealpost account has no second address',
    );
  });

  test('gets every warning that the main one gets, with a link that cancels', async ({
    world,
    owner,
    family,
  }) => {
    await setAddress(world, owner, 'second', SECOND);
    await owner.vault.account.setPassword('another password');
    const unreachable = await owner.addPerson('Gone');
    world.mailbox.refuse(unreachable.email!);
    await owner.activatePackage({ recipientIds: [unreachable.id] });
    const will = await family.leave({ waitingDays: 5 });
    await confirmAs(world, family.ana, family.raj);
    await world.advanceBy(4 * DAY + HOUR);

    const subjects = (await subjectsFor(world, { email: SECOND })).sort();
    expect(subjects).toEqual((await subjectsFor(world, owner)).sort());
    expect(subjects).toEqual(
      expect.arrayContaining([
        'Your Sealpost password was changed',
        'A package could not be delivered',
        'Someone has reported your death',
        'Your death has been reported: 5 days to cancel',
        '3 days left to cancel the report of your death',
        '24 hours left to cancel the report of your death',
      ]),
    );
    await (await visitAliveLink(await world.linkTo(SECOND, 'alive'))).cancel();
    expect((await reportOn(owner, will))?.state).toBe('cancelled');
  });

  test.for([
    { main: 'accept', then: 'accept', startsAfter: 2 },
    { main: 'refuse', then: 'accept', startsAfter: 2 },
    { main: 'accept', then: 'remove', startsAfter: 2 },
    { main: 'accept', then: 'defer', startsAfter: 72 },
    { main: 'defer', then: 'defer', startsAfter: 72 },
  ] as const)(
    'that is full holds the wait back until it too is warned (main: $main, then: $then)',
    async ({ main, then, startsAfter }, { world, owner, family }) => {
      await setAddress(world, owner, 'second', SECOND);
      const will = await family.leave({ quorum: 1 });
      await world.settle();
      world.mailbox[main](owner.email);
      world.mailbox.defer(SECOND);
      await confirmAs(world, family.ana);
      await world.advanceBy((startsAfter - 0.5) * HOUR);
      expect((await reportOn(owner, will))?.waitingUntil).toBeNull();

      if (then === 'remove') await owner.vault.account.removeSecondAddress();
      else world.mailbox[then](SECOND);
      await world.advanceBy(HOUR);
      const waitingUntil = Date.parse((await reportOn(owner, will))?.waitingUntil ?? '');
      expect(waitingUntil - world.clock.now().getTime()).toBe(14 * DAY - HOUR / 2);
    },
  );
});
