import { createApi, requestSignInCode, signInWithCode } from '@sealpost/client';
import { routes } from '@sealpost/contract';
import { inviteByEmail } from '@sealpost/server/cli/invite';
import { OPEN_CODES_A_DAY } from '@sealpost/server/features/accounts/invitations';
import { rateCounts } from '@sealpost/server/platform/operations/tables';
import { describe, expect, test } from '../support/api-test';
import { enterByCode, visitorOf } from '../support/code-sign-in';
import { refusal } from '../support/sending';
import { DAY, startWorld, type World } from '../support/world';

const ANN = 'ann@example.com';
const STRANGER = 'stranger@example.com';
const PUBLIC = { PUBLIC_URL: 'https://vault.example.org', MAIL_FROM: 'post@example.org' };

const byInvitation = test.extend({
  world: async ({ onTestFinished }, provide) => {
    const world = await startWorld({ env: { OPEN_SIGN_UP: 'false' } });
    onTestFinished(() => world.close());
    await provide(world);
  },
});

const invite = ({ context }: World, email: string, withdraw = false) =>
  inviteByEmail(context, { email, withdraw }, () => undefined);
const isOpen = async (world: World) => (await visitorOf(world).call(routes.getSignUp, {})).open;
const ask = (world: World, email: string) => requestSignInCode(visitorOf(world), email);

describe('a public server', () => {
  byInvitation(
    'mails a stranger nothing, and lets an invited address make one account',
    async ({ world }) => {
      expect(await isOpen(world)).toBe(false);
      await ask(world, STRANGER);
      await expect(invite(world, 'ann')).rejects.toThrow('Enter one email address');
      await invite(world, ' Ann@Example.com ');
      expect((await world.mailTo(ANN))[0]?.text).toContain(`${world.context.settings.publicUrl}/sign-up`);
      expect(await world.mailTo(STRANGER)).toEqual([]);

      const { vault } = await world.newOwner({ email: ANN });
      await expect(invite(world, ANN)).rejects.toThrow('already has an account');
      await vault.account.remove();
      await ask(world, ANN);
      expect((await world.mailTo(ANN)).at(-1)?.subject).toBe('Your Sealpost account was deleted');
    },
  );

  byInvitation('answers alike for an account, an invited address and a stranger', async ({ world }) => {
    await invite(world, ANN);
    await invite(world, 'bob@example.com');
    await world.newOwner({ email: ANN });
    await world.advanceBy(DAY);
    async function repliesFor(email: string) {
      const replies = [];
      for (const mailbox of ['main', 'second', 'main', 'second', 'main', 'main'] as const) {
        replies.push(await requestSignInCode(visitorOf(world), email, mailbox).catch((no) => no.toJSON()));
        const guess = signInWithCode(visitorOf(world), { email, code: '000000', create: mailbox === 'main' });
        replies.push(await guess.catch((no) => no.toJSON()));
      }
      return replies;
    }
    const forOwner = await repliesFor(ANN);
    expect(forOwner).toContainEqual(expect.objectContaining({ code: 'rate_limited' }));
    expect(await repliesFor('bob@example.com')).toEqual(forOwner);
    expect(await repliesFor(STRANGER)).toEqual(forOwner);
  });

  byInvitation('honours no invitation that was withdrawn, or is 30 days old', async ({ world }) => {
    await invite(world, ANN);
    const code = await world.codeAfter(ANN, () => ask(world, ANN));
    await invite(world, ANN, true);
    await expect(signInWithCode(visitorOf(world), { email: ANN, code })).rejects.toMatchObject(
      refusal('not_invited'),
    );

    await invite(world, STRANGER);
    await world.advanceBy(30 * DAY);
    await ask(world, STRANGER);
    expect(await world.mailTo(STRANGER)).toMatchObject([{ subject: 'You’re invited to Sealpost' }]);
  });

  test('is closed by default, and entered with `sealpost invite`', async ({ site }) => {
    await site.serve(PUBLIC);
    expect(await createApi({ baseUrl: site.url }).call(routes.getSignUp, {})).toEqual({ open: false });
    expect((await site.run(['invite', ANN], PUBLIC)).code).toBe(0);
    expect((await site.newOwner({ email: ANN })).vault.contents.account.email).toBe(ANN);
  });
});

test('an open server stops mailing strangers for the day after 1,000 codes, and says so', async ({
  world,
}) => {
  await ask(world, 'first@example.com');
  await world.context.db.update(rateCounts).set({ count: OPEN_CODES_A_DAY - 1 });
  await enterByCode(world, ANN);
  expect(await isOpen(world)).toBe(false);
  await ask(world, STRANGER);
  expect(await world.mailTo(STRANGER)).toEqual([]);
  expect((await enterByCode(world, ANN)).isNew).toBe(false);

  await world.advanceBy(DAY);
  expect((await enterByCode(world, STRANGER)).isNew).toBe(true);
});

test('an address with no account is told so after the code, which can then make one', async ({ world }) => {
  const code = await world.codeAfter(ANN, () => ask(world, ANN));
  const enter = (typed: string, create: boolean) =>
    signInWithCode(visitorOf(world), { email: ANN, code: typed, create });
  await expect(enter(code === '000000' ? '000001' : '000000', false)).rejects.toMatchObject(
    refusal('wrong_code'),
  );
  await expect(enter(code, false)).rejects.toMatchObject(refusal('no_account'));
  expect(await enter(code, true)).toMatchObject({ isNew: true, user: { email: ANN } });
});
