import {
  createVault,
  fetchSealedVault,
  resetPassword,
  SameSecret,
  signInWithPassword,
  unlockVault,
  type Api,
} from '@sealpost/client';
import { routes, type Route } from '@sealpost/contract';
import { describe, expect, test } from '../support/api-test';
import { enterByCode, visitorOf } from '../support/code-sign-in';
import { nodePlatform as platform } from '../support/platform';
import { refusal } from '../support/sending';
import { subjectsFor } from '../support/verifiers';
import { DAY, MINUTE } from '../support/world';

const ANN = 'ann@example.com';
const FIRST = 'nine swans on the millpond';
const SECOND = 'ten otters under the bridge';

/** A connection that notes every request. */
function watched(api: Api) {
  const requests: [Route, unknown][] = [];
  const call: Api['call'] = (route, request) => {
    requests.push([route, request]);
    return api.call(route, request);
  };
  return { requests, api: { ...api, call }, platform };
}

describe('a password', () => {
  test('reset by code is told by mail, signs nobody out, and needs a fresh code', async ({
    world,
    owner,
  }) => {
    const { connection, user, isNew } = await enterByCode(world, owner.email);
    expect(isNew).toBe(false);
    await resetPassword(connection, user, 'a brand new password');
    await signInWithPassword(visitorOf(world), owner.email, 'a brand new password');
    await owner.vault.refresh();
    expect(await subjectsFor(world, owner)).toEqual(['Your Sealpost password was replaced']);

    await world.advanceBy(10 * MINUTE);
    await expect(
      connection.api.call(routes.resetPassword, { body: { password: FIRST } }),
    ).rejects.toMatchObject(refusal('code_needed'));
  });

  test('changed in Settings is told by mail, and signs the others out', async ({ world, owner }) => {
    const other = await enterByCode(world, owner.email);
    await owner.vault.account.setPassword('a brand new password');
    await expect(fetchSealedVault(other.api)).rejects.toMatchObject(refusal('signed_out'));
    await expect(owner.openOnAnotherDevice()).rejects.toMatchObject(refusal('wrong_credentials'));
    await signInWithPassword(visitorOf(world), owner.email, 'a brand new password');
    await owner.vault.refresh();
    expect(await subjectsFor(world, owner)).toEqual(['Your Sealpost password was changed']);
  });

  test('cannot be the passphrase, and nothing is sent to find that out', async ({ world, owner }) => {
    const { api, user } = await enterByCode(world, owner.email);
    const device = watched(api);
    const vault = await unlockVault(device, await fetchSealedVault(api), {
      deviceKey: owner.vault.deviceKey(),
    });
    device.requests.length = 0;
    await expect(resetPassword(device, user, `${owner.passphrase} `)).rejects.toThrow(SameSecret);
    await expect(vault.account.setPassword(owner.passphrase)).rejects.toThrow(SameSecret);
    expect(device.requests).toEqual([]);
  });
});

describe('a passphrase', () => {
  test('cannot be the password at set-up, on a device that never saw it typed', async ({ world }) => {
    const first = await enterByCode(world, ANN);
    await resetPassword(first.connection, first.user, 'Zoé’s own password ');
    const { api, user } = await enterByCode(world, ANN);
    const device = watched(api);

    await expect(createVault(device, user, "Zoé's own password".normalize('NFD'))).rejects.toThrow(
      SameSecret,
    );
    const unstored = await createVault(device, user, FIRST);
    await expect(unstored.withPassphrase('Zoé’s own password ')).rejects.toThrow(SameSecret);
    expect(device.requests).toEqual(Array(3).fill([routes.getPasswordHash, {}]));
  });

  test('cannot become the password later, whose hash the mailbox alone does not earn', async ({
    world,
    owner,
  }) => {
    const { api } = await enterByCode(world, owner.email);
    await expect(api.call(routes.getPasswordHash, {})).rejects.toMatchObject(refusal('locked'));
    const recoveryWords = owner.recoveryWords.join(' ');
    const { account } = await unlockVault({ api, platform }, await fetchSealedVault(api), { recoveryWords });
    await expect(account.setPassphrase(owner.password)).rejects.toThrow(SameSecret);
    await account.setPassphrase(FIRST);
    expect(await subjectsFor(world, owner)).toEqual(['Your vault’s passphrase was changed']);
  });
});

describe('recovery words', () => {
  test('stay the same through another passphrase, an interruption and a lost reply', async ({ world }) => {
    const { connection, api, user } = await enterByCode(world, ANN);
    const shown = await createVault(connection, user, FIRST);
    const resumed = await createVault(connection, user, FIRST, shown.stored);
    await resumed.finish('An');
    const corrected = await resumed.withPassphrase(SECOND);
    expect(corrected.recoveryWords).toEqual(shown.recoveryWords);

    expect((await corrected.finish('Ann')).contents.account.displayName).toBe('Ann');
    const sealedVault = await fetchSealedVault(api);
    await unlockVault(connection, sealedVault, { passphrase: SECOND });
    await unlockVault(connection, sealedVault, { recoveryWords: shown.recoveryWords.join(' ') });
  });

  test('are replaced only once the new ones are confirmed', async ({ world, owner }) => {
    const { api, account } = owner.vault;
    const openWith = async (words: string[]) =>
      unlockVault({ api, platform }, await fetchSealedVault(api), { recoveryWords: words.join(' ') });
    const other = await enterByCode(world, owner.email);
    const { words, confirm } = account.newRecoveryWords();
    await openWith(owner.recoveryWords);
    await expect(openWith(words)).rejects.toMatchObject({ fault: 'wrong-recovery-key' });

    await confirm();
    await confirm();
    await openWith(words);
    await expect(openWith(owner.recoveryWords)).rejects.toMatchObject({ fault: 'wrong-recovery-key' });
    expect(await account.recoveryWords(owner.passphrase)).toEqual(words);
    await expect(fetchSealedVault(other.api)).rejects.toMatchObject(refusal('signed_out'));
    expect(await subjectsFor(world, owner)).toEqual(['Your vault has new recovery words']);
  });
});

test('a deleted account is told by mail, and to every device however its session ended', async ({
  world,
  owner,
}) => {
  const lapsed = await enterByCode(world, owner.email);
  for (let times = 0; times < 2; times++) {
    await world.advanceBy(50 * DAY);
    await owner.vault.refresh();
  }
  const signedOut = await enterByCode(world, owner.email);
  await owner.vault.account.newRecoveryWords().confirm();
  const current = await enterByCode(world, owner.email);
  const detailsFor = ({ api }: { api: Api }) => fetchSealedVault(api).catch(({ details }) => details);
  expect(await Promise.all([lapsed, signedOut].map(detailsFor))).toEqual([{}, {}]);

  await owner.vault.account.remove();
  expect(await Promise.all([lapsed, signedOut, current, owner.vault].map(detailsFor))).toEqual(
    Array(4).fill({ accountErased: true }),
  );
  expect((await subjectsFor(world, owner)).at(-1)).toBe('Your Sealpost account was deleted');
});
