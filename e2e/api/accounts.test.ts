import { createApi, requestSignInCode, signInWithPassword } from '@sealpost/client';
import { routes } from '@sealpost/contract';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { describe, expect, test } from '../support/api-test';
import { visitorOf } from '../support/code-sign-in';
import { refusal } from '../support/sending';
import { databaseDump } from '../support/stored';
import { addFamily, confirmAs } from '../support/verifiers';
import { DAY, HOUR, MINUTE, startWorld, type World } from '../support/world';

const ANN = 'ann@example.com';

const askForCode = (world: World, email = ANN) => requestSignInCode(visitorOf(world), email);
const codeFor = (world: World, email = ANN) => world.codeAfter(email, () => askForCode(world, email));
const enter = (world: World, code: string, email = ANN, password?: string) =>
  visitorOf(world).call(routes.verifySignInCode, { body: { email, code, password } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('a code', () => {
  test('signs in once, pasted with a space, and is stored nowhere', async ({ world }) => {
    const code = await codeFor(world);
    expect((await databaseDump(world))['public.email_codes']).not.toContain(`"${code}"`);
    const { token, user } = await enter(world, ` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(user).toMatchObject({ email: ANN, plan: 'free', keys: null });
    expect(JSON.stringify(await databaseDump(world)) + world.logs.join()).not.toContain(token);
    await expect(enter(world, code)).rejects.toMatchObject(refusal('wrong_code'));
  });

  test('lasts 10 minutes, and ends when another is asked for', async ({ world }) => {
    const late = await codeFor(world);
    await world.advanceBy(10 * MINUTE);
    await expect(enter(world, late)).rejects.toMatchObject(refusal('wrong_code'));
    const [replaced, newest] = [await codeFor(world), await codeFor(world)];
    await world.advanceBy(10 * MINUTE - 1);
    if (replaced !== newest)
      await expect(enter(world, replaced)).rejects.toMatchObject(refusal('wrong_code'));
    expect((await enter(world, newest)).user.email).toBe(ANN);
  });

  test('allows five tries, even when they come at once', async ({ world }) => {
    const code = await codeFor(world);
    const failures = await Promise.all(
      Array.from({ length: 20 }, () => enter(world, otherThan(code)).catch((error) => error)),
    );
    expect(failures.flatMap(({ details }) => details.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    await expect(enter(world, code)).rejects.toMatchObject(refusal('code_locked'));
    expect((await enter(world, await codeFor(world))).user.email).toBe(ANN);
  });

  test('can be asked for 5 times an hour and 15 a day', async ({ world }) => {
    const granted = [];
    for (const pause of [HOUR, HOUR, HOUR, 21 * HOUR, 0]) {
      const asks = await Promise.allSettled(Array.from({ length: 7 }, () => askForCode(world)));
      granted.push(asks.filter(({ status }) => status === 'fulfilled').length);
      await world.advanceBy(pause);
    }
    expect(granted).toEqual([5, 5, 5, 0, 5]);
  });

  test('for one address opens no other, and makes no account until it is entered', async ({ world }) => {
    const code = await codeFor(world);
    await expect(enter(world, code, 'bob@example.com')).rejects.toMatchObject(refusal('wrong_code'));
    expect((await databaseDump(world))['public.users']).toBe('');
  });
});

describe('signing in', () => {
  test('finds one account however its address is typed', async ({ world }) => {
    const email = "o'neil+vault@example.co.uk";
    const owner = await world.newOwner({ email });
    const typed = { email: ' O’Neil+Vault@Example.co.uk ', password: owner.password };
    expect((await visitorOf(world).call(routes.login, { body: typed })).user.id).toBe(
      owner.vault.contents.account.id,
    );
  });

  test('takes a password whichever keyboard typed its accents and quotes', async ({ world }) => {
    const { email } = await world.newOwner({ password: 'caf\u00e9 l’après-midi' });
    expect((await signInWithPassword(visitorOf(world), email, "cafe\u0301 l'après-midi")).user.email).toBe(
      email,
    );
  });

  test('answers an unknown address as it does a wrong password, down to the limit on tries', async ({
    world,
    owner,
  }) => {
    for (const email of [owner.email, 'nobody@example.com']) {
      const codes = [];
      for (let tries = 0; tries < 11; tries++) {
        codes.push(
          await signInWithPassword(visitorOf(world), email, 'not the password').catch(({ code }) => code),
        );
      }
      expect(codes).toEqual([...Array(10).fill('wrong_credentials'), 'rate_limited']);
    }
  });

  test('by code replaces a forgotten password, but can neither replace the keys nor erase', async ({
    world,
    owner,
  }) => {
    const { token, user } = await enter(
      world,
      await codeFor(world, owner.email),
      owner.email,
      'a brand new password',
    );
    await expect(owner.openOnAnotherDevice()).rejects.toMatchObject(refusal('wrong_credentials'));
    await signInWithPassword(visitorOf(world), owner.email, 'a brand new password');

    const api = createApi({ baseUrl: world.url, token });
    const forged = { keys: user.keys!, keyProof: 'guess', displayName: 'Someone' };
    await expect(api.call(routes.createKeys, { body: forged })).rejects.toMatchObject(
      refusal('already_exists'),
    );
    await expect(api.call(routes.proveKey, { body: forged })).rejects.toMatchObject(refusal('wrong_key'));
    await expect(api.call(routes.deleteAccount, {})).rejects.toMatchObject(refusal('locked'));
  });

  test('by code alone keeps the password', async ({ world, owner }) => {
    await enter(world, await codeFor(world, owner.email), owner.email);
    expect((await owner.openOnAnotherDevice()).contents.account.email).toBe(owner.email);
  });
});

describe('a session', () => {
  test('lasts 90 days from its last use', async ({ world, owner }) => {
    for (let times = 0; times < 2; times++) {
      await world.advanceBy(89 * DAY);
      await owner.vault.refresh();
    }
    await world.advanceBy(90 * DAY);
    await expect(owner.vault.refresh()).rejects.toMatchObject(refusal('signed_out'));
  });

  test('ends when it signs out, or when another changes the passphrase', async ({ owner }) => {
    const other = await owner.openOnAnotherDevice();
    await owner.vault.account.setPassphrase('nine swans on the millpond');
    await expect(other.refresh()).rejects.toMatchObject(refusal('signed_out'));
    await owner.vault.api.call(routes.logout, {});
    await expect(owner.vault.refresh()).rejects.toMatchObject(refusal('signed_out'));
  });
});

test('a server that sets plans itself refuses a self-granted one', async ({ onTestFinished }) => {
  const world = await startWorld({ env: { SELF_SERVE_PLANS: 'false' } });
  onTestFinished(() => world.close());
  const { vault } = await world.newOwner();
  expect(vault.contents.server.selfServePlans).toBe(false);
  await expect(vault.account.setPlan('personal')).rejects.toMatchObject(refusal('plan_not_offered'));
});

test('erasing an account leaves no row, blob or link of it, and leaves others alone', async ({
  world,
  owner,
}) => {
  const { ana, maya, leave } = await addFamily(owner);
  await owner.addPerson('Baby', { careOfId: maya.id });
  await owner.activatePackage({ recipientIds: [maya.id] });
  await leave({ quorum: 1 });
  await confirmAs(world, ana);
  const blobs = await world.context.db.select().from(itemVersions);
  const neighbour = await world.newOwner();
  const letter = await neighbour.addMessage();

  await owner.vault.account.remove();
  await world.advanceBy(30 * DAY);
  const dump = JSON.stringify(await databaseDump(world));
  for (const trace of [owner.vault.contents.account.id, owner.email, ana.email, maya.email])
    expect(dump).not.toContain(trace);
  expect(await Promise.all(blobs.map(({ blobKey }) => world.context.blobs.size(blobKey)))).toEqual([0, 0]);
  await expect(owner.vault.refresh()).rejects.toMatchObject(refusal('signed_out'));
  expect(await neighbour.vault.items.readMessage(letter)).toBe('With all my love.');
});
