import { createApi, requestSignInCode, resetPassword, signInWithCode } from '@sealpost/client';
import { readDeliveryLink, renewDelivery, visitDelivery } from '@sealpost/client/recipient';
import {
  requestVerifierLinks,
  visitAliveLink,
  visitCheckInLink,
  visitHoldLink,
  visitStopLink,
  visitTrusted,
} from '@sealpost/client/roles';
import { allOf } from '@sealpost/conditions';
import { invite } from '@sealpost/server/features/accounts/invitations';
import { SECURITY_EVENTS } from '@sealpost/server/features/accounts/security-mail';
import { itemVersions } from '@sealpost/server/features/items/tables';
import { type DeputyNews, OCCASIONS } from '@sealpost/server/platform/mail/courier';
import { lanes, mailKindNames } from '@sealpost/server/platform/outbox/outbox';
import { eraseAccount } from '@sealpost/server/workflows/accounts/erase';
import { giveNotice } from '@sealpost/server/workflows/hosting/closing';
import { moveFrom } from '@sealpost/server/workflows/hosting/moving';
import { randomUUID } from 'node:crypto';
import PostalMime from 'postal-mime';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startLinkGateway } from '../support/link-gateway';
import { birthdaysOf, planFor } from '../support/planners';
import { rememberingPlatform } from '../support/remembered-keys';
import { openAs } from '../support/recipient';
import { addressOf, every, lettersAt, newestDelivery, on, sentToAna } from '../support/sending';
import { startSmtpSink } from '../support/smtp-sink';
import { addFamily, answerAs, confirmAs } from '../support/verifiers';
import { DAY, HOUR, startWorld } from '../support/world';
import { admitDeputy, giveAddress } from '../support/deputies';
import { confirmEventAs, leaveForEvent } from '../support/events';

interface QueuedLetter {
  kind: string;
  messageId: string;
  data: { event?: string };
  /** In place of the rest, in mail to a deputy. */
  topic?: { kind: string };
}
type Scene = Awaited<ReturnType<typeof startScene>>;
type Step = (scene: Scene) => Promise<unknown>;

// Between them, these stories must cause every kind of mail. A new kind that they do not cause takes one more step:
// do what causes it, or `({ queue }) => queue('its-name')` at a point where it has something to say.

const DELIVERIES: Step[] = [
  async ({ owner, family }) =>
    owner.vault.packages.preview(await owner.addPackage({ recipientIds: [family.sam.id] }), family.sam.id),
  ({ owner, family }) =>
    owner.activatePackage({ recipientIds: [family.ana.id, family.raj.id], keyCards: true }),
  async ({ world, owner, family }) =>
    owner.vault.deliveries.resend(await newestDelivery(world, owner, family.ana)),
  async ({ readThroughGateway, family }) =>
    expect(await readThroughGateway(family.ana)).toEqual(['With all my love.']),
  async ({ world, family }) => {
    const visit = await visitDelivery(await world.linkTo(addressOf(family.raj)));
    await visit.enterCode(await world.codeAfter(addressOf(family.raj), visit.requestCode));
  },
  ({ world }) => world.advanceBy(23 * DAY),
  ({ world }) => world.advanceBy(8 * DAY),
  async ({ world, family }) => renewDelivery(await world.linkTo(addressOf(family.ana))),
  ({ world }) => world.advanceBy(7 * DAY),
  async ({ owner, sink, family }) => {
    sink.answers.set(addressOf(family.sam), 550);
    const conditionTree = allOf(every('weekly', '2027-02-18', { endDate: '2027-03-05' }));
    await owner.activatePackage({ recipientIds: [family.sam.id], conditionTree, repeatContents: 'new' });
  },
  ({ world }) => world.advanceBy(9 * DAY),
  async ({ owner, family, queue }) => {
    const farOff = await owner.activatePackage({
      recipientIds: [family.maya.id],
      conditionTree: allOf(on('2040-01-01')),
    });
    await owner.vault.packages.pause(farOff);
    await queue('address-check');
  },
  ({ queue }) => queue('paused-by-restore'),
  ({ world, queue }) =>
    world.context.db
      .update(itemVersions)
      .set({ damage: 'changed' })
      .then(() => queue('item-damaged')),
];

const PLANNER: Step[] = [
  async ({ owner, family: { maya } }) =>
    owner.vault.packages.pause((await planFor(owner, maya, [7], [birthdaysOf(maya, 7, 8)])).planner),
  ({ world }) => world.advanceTo('2028-05-01T00:00:00Z'),
];

const DEATH: Step[] = [
  ({ family }) => family.leave({ waitingDays: 14 }),
  ({ world, family }) => requestVerifierLinks(world.url, addressOf(family.ana)),
  ({ world, family }) => confirmAs(world, family.ana),
  ({ world, family }) => answerAs(world, family.ana, 'none'),
  ({ world }) => world.advanceBy(DAY),
  ({ world, family }) => confirmAs(world, family.ana),
  async ({ sink, owner }) => {
    const [earlier = ''] = await sink.linksTo(owner.email, 'alive');
    await (await visitAliveLink(earlier)).requestNewLink();
  },
  ({ world, family }) => answerAs(world, family.sam, 'not_true'),
  ({ changeAddress }) => changeAddress('second', 'second@example.com'),
  ({ world, family }) => confirmAs(world, family.raj),
  ({ world }) => world.advanceBy(14 * DAY - HOUR),
  ({ world }) => world.advanceBy(DAY),
  ({ world, family }) => answerAs(world, family.raj, 'none'),
];

const DEPUTY_NEWS: DeputyNews['kind'][] = [
  'named',
  'link',
  'coming',
  'trouble',
  'yearly',
  'change',
  'stopped',
  'offered',
];

const DEPUTIES: Step[] = [
  async ({ owner, family, sink }) => {
    sink.answers.set(addressOf(family.maya), 550);
    await owner.vault.deputies.name(family.maya, family.raj);
    const conditionTree = allOf(every('yearly', '2027-01-18'));
    await owner.activatePackage({ recipientIds: [family.maya.id], conditionTree });
    await family.leave();
  },
  ({ world, family }) => requestVerifierLinks(world.url, addressOf(family.raj)),
  ({ world }) => world.advanceBy(16 * DAY),
  async ({ world, family }) => {
    const { change } = await giveAddress(world, addressOf(family.raj), 'Maya', 'maya@example.org');
    const deputy = await admitDeputy(world, addressOf(family.raj));
    await deputy.stop(change?.id ?? '');
    await deputy.visit.accept(deputy.pass, { answer: 'declined', roles: ['deputy', 'verifier'] });
    const [appointment] = (await deputy.read()).appointments;
    await deputy.moveRole(appointment, { address: 'nina@example.org', forAnother: true });
  },
  ({ world }) => world.advanceBy(7 * DAY),
  async ({ world }) => {
    const successor = await admitDeputy(world, 'nina@example.org');
    await successor.takeOver((await successor.read()).offers[0].changeId);
  },
  ({ world }) => world.outageUntil('2028-02-10T00:00:00Z'),
];

const HOSTING: Step[] = [
  async ({ world, owner, family }) => {
    await owner.vault.deputies.name(family.maya, family.raj);
    await family.leave();
    await lettersAt(world, (await sentToAna(world, owner)).link);
  },
  ({ world }) => moveFrom(world.context, 'https://old.example.org'),
  ({ world }) => giveNotice(world.context, '2027-12-31'),
];

const LIFE: Step[] = [
  ({ owner, family: { maya, ana } }) =>
    leaveForEvent(owner, { recipient: maya, confirmers: [ana], delayDays: 900 }),
  ({ world, family }) => confirmEventAs(world, family.ana),
  ({ owner, family: { maya, raj } }) =>
    leaveForEvent(owner, { recipient: maya, confirmers: [raj], holdDays: 0, delayDays: 900 }),
  ({ world, family }) => confirmEventAs(world, family.raj),
  ({ family }) => family.leave(),
  ({ owner }) => owner.vault.events.setCheckIns({ months: 1 }),
  ({ world }) => world.advanceBy(62 * DAY),
  ({ owner }) => owner.vault.refresh(),
];

const ACCOUNT: Step[] = [
  ({ world }) => invite(world.context, 'guest@example.com'),
  async ({ world, owner: { email } }) => {
    const visitor = createApi({ baseUrl: world.url });
    const code = await world.codeAfter(email, () => requestSignInCode(visitor, email));
    const { token, user } = await signInWithCode(visitor, { email, code });
    const api = createApi({ baseUrl: world.url, token });
    await resetPassword({ api, platform: rememberingPlatform }, user, 'a password by code');
  },
  ({ owner }) => owner.vault.account.setPassword('another password'),
  ({ owner }) => owner.vault.account.setPassphrase('nine otters sleep by the mill'),
  ({ owner }) => owner.vault.account.newRecoveryWords().confirm(),
  ({ changeAddress }) => changeAddress('main', 'moved@example.com'),
  ({ owner }) => owner.vault.account.remove(),
  async ({ world }) =>
    eraseAccount(
      world.context,
      (await world.newOwner({ name: 'Omar' })).vault.contents.account.id,
      'operator',
    ),
];

/** What each page does first with the address that it finds itself at. */
const VISITS = {
  r: visitDelivery,
  v: visitTrusted,
  alive: visitAliveLink,
  hold: visitHoldLink,
  here: visitCheckInLink,
  stop: visitStopLink,
};

async function startScene() {
  const [sink, gateway] = [await startSmtpSink(), await startLinkGateway()];
  const world = await startWorld({ env: { SMTP_URL: sink.url, MAIL_FROM: 'vault@example.com' } });
  onTestFinished(async () => {
    gateway.close();
    await world.close();
    await sink.stop();
  });
  const { db, jobs } = world.context;
  const queued = vi.spyOn(jobs, 'add');
  const owner = await world.newOwner();
  const { account, people, contents } = owner.vault;
  let read = 0;

  async function followLink(link: string) {
    const { origin, pathname } = new URL(link);
    expect(origin).toBe(world.context.settings.publicUrl);
    const page = pathname.split('/')[1];
    const visit = VISITS[page as keyof typeof VISITS];
    for (const wrapped of gateway.wrap(link)) {
      const landed = await gateway.click(wrapped);
      if (visit) expect(await visit(landed)).toMatchObject({ senderName: owner.name });
      // The page also takes a link that was copied from the mail, wrapper and all.
      if (page === 'r') expect(readDeliveryLink(wrapped)).toEqual(readDeliveryLink(link));
    }
  }

  /** The name under which a mail was queued. The courier's is the end of its Message-ID. */
  function kindsOf(messageId: string): string[] {
    const id = /^<(.*)@/.exec(messageId)?.[1] ?? '';
    const letters = queued.mock.calls.flatMap(([, , batch]) => batch as QueuedLetter[]);
    const letter = letters.find((one) => one.messageId === id);
    if (letter?.topic) return [letter.topic.kind];
    return letter?.kind
      ? [letter.kind, letter.data.event ?? letter.kind]
      : [id.replace(/.*\./, '').replace('-', '_')];
  }

  return {
    world,
    sink,
    owner,
    family: await addFamily(owner),
    queue: (kind: string, data: object = { ownerId: contents.account.id }) =>
      jobs.add(db, lanes.ordinary, [{ kind, data, messageId: randomUUID(), failures: 0 }]),
    changeAddress: async (mailbox: 'main' | 'second', email: string) =>
      account.setAddress(
        mailbox,
        email,
        await world.codeAfter(email, () => account.requestAddressCode(mailbox, email)),
      ),

    async readThroughGateway(person: { id: string; email: string | null }) {
      const address = person.email ?? '';
      const landed = await gateway.click(gateway.wrap(await sink.linkTo(address)).at(-1) ?? '');
      const { items } = await openAs(sink, address, landed, people.keyCardWords(person).join(' '));
      return items.map(({ text }) => text);
    },

    /** Follows each link in the mail that has come since the last call, and gives that mail's kinds. */
    async readNewMail(): Promise<string[]> {
      await world.settle();
      const arrived = sink.received.slice(read);
      read = sink.received.length;
      const kinds = [];
      for (const { raw } of arrived) {
        const { html = '', text, messageId = '' } = await PostalMime.parse(raw);
        for (const link of new Set(Array.from(html.matchAll(/href="([^"]+)"/g), ([, href = '']) => href))) {
          expect(text).toContain(link);
          await followLink(link);
        }
        kinds.push(...kindsOf(messageId));
      }
      await world.settle();
      expect(sink.received, 'Following a link must cause no mail').toHaveLength(read);
      // A page is 503 until `npm run build` has been run, which this test does not wait for.
      expect(gateway.scans.filter((status) => status !== 200 && status !== 503)).toEqual([]);
      return kinds;
    },
  };
}

test('every kind of mail gets through a mail server, and its links through a gateway', async () => {
  const arrived = new Set<string>();
  for (const story of [DELIVERIES, PLANNER, DEATH, LIFE, DEPUTIES, HOSTING, ACCOUNT]) {
    const scene = await startScene();
    for (const step of story) {
      await step(scene);
      for (const kind of await scene.readNewMail()) arrived.add(kind);
    }
  }
  // outbox.test.ts declares that one, and may have run in this worker.
  const kinds = [...mailKindNames(), ...OCCASIONS, ...DEPUTY_NEWS, ...SECURITY_EVENTS].filter(
    (kind) => kind !== 'hello',
  );
  expect(
    kinds.filter((kind) => !arrived.has(kind)),
    'No story causes these',
  ).toEqual([]);
});
