import type { Person } from '@sealpost/client';
import { visitAliveLink, visitTrusted } from '@sealpost/client/roles';
import {
  allOf,
  anyOf,
  dateCondition,
  deathCondition,
  manualCondition,
  recurringCondition,
} from '@sealpost/conditions';
import { deathStanding, isRefusal } from '@sealpost/contract';
import { passes } from '@sealpost/server/features/accounts/code-tables';
import { hashToken, newToken } from '@sealpost/server/platform/tokens';
import { deliveries } from '@sealpost/server/features/deliveries/tables';
import { trustedLinks, trustedPeople } from '@sealpost/server/features/trusted/tables';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { linkIn } from '../../support/mail';
import { addressFor } from '../../support/owner';
import { addFamily, answerBody } from '../../support/verifiers';
import { DAY, START, type World } from '../../support/world';
import { hadTheirChance, lapseUntil, latestEnd, ModelPackage, type History } from './model';
import type { Action, Sequence } from './plays';
import {
  checkApp,
  checkAsked,
  checkDeadlines,
  checkPage,
  checkWhatHasGone,
  isNeeded,
  isReported,
} from './told';

/** Dates fall at half past, where nothing else does, so that no two things happen in the same instant. */
const CLOCK = { time: '09:30', timeZone: 'UTC' };

function treeOf({ shape, date: instant, terms: { named, ...terms } }: ModelPackage, people: Person[]) {
  const date = new Date(instant).toISOString().slice(0, 10);
  const death = deathCondition({ ...terms, verifierIds: named.flatMap((index) => people[index]?.id ?? []) });
  const others = [];
  if (shape.endsWith('date')) others.push(dateCondition({ date, ...CLOCK }));
  if (shape.endsWith('tap')) others.push(manualCondition());
  if (shape.endsWith('weekly'))
    others.push(recurringCondition({ frequency: 'weekly', startDate: date, ...CLOCK }));
  return (shape.includes(' or ') ? anyOf : allOf)(death, ...others);
}

/** Gives a link and its pass without an email, as the mail server may be down. Other tests go through the code. */
async function admit({ context: { db }, url }: World, { email }: Person) {
  const [named] = await db
    .select()
    .from(trustedPeople)
    .where(eq(trustedPeople.address, email ?? ''));
  if (!named) return;
  const token = newToken();
  const tokenHash = hashToken(token);
  await db.insert(trustedLinks).values({ tokenHash, trustedId: named.id });
  await db
    .insert(passes)
    .values({ tokenHash, subject: `verifier:${named.id}`, expiresAt: new Date('2100-01-01') });
  return { page: await visitTrusted(`${url}/v/${token}`), pass: token };
}

/** One owner on the real server, with the model kept in step beside them. */
export async function startPlayer(world: World, { plans }: Sequence, history: History) {
  const owner = await world.newOwner();
  const { vault } = owner;
  const { ana, raj, sam, maya } = await addFamily(owner);
  const people = [ana, raj, sam];
  const itemIds = [(await owner.addMessage()).id];
  const held: { id: string; model: ModelPackage }[] = [];
  for (const { shape, day, terms } of plans) {
    const model = new ModelPackage(
      shape,
      Date.parse(`${START.slice(0, 10)}T${CLOCK.time}Z`) + day * DAY,
      terms,
    );
    const { id } = await owner.activatePackage({
      itemIds,
      recipientIds: [maya.id],
      conditionTree: treeOf(model, people),
    });
    held.push({ id, model });
  }
  const models = held.map(({ model }) => model);
  const warningMails = () => world.mailbox.to(owner.email).filter((mail) => linkIn(mail, 'alive'));
  const reportOf = (id: string) =>
    vault.contents.verifications.find(
      ({ packageId, state }) => packageId === id && ['open', 'confirmed'].includes(state),
    );

  const since = {
    reported: Infinity,
    needed: [Infinity, Infinity, Infinity],
    answered: [-Infinity, -Infinity, -Infinity],
  };
  function noteWhoIsNeeded(now: number) {
    since.reported = isReported(models) ? Math.min(since.reported, now) : Infinity;
    since.needed = since.needed.map((at, verifier) =>
      isReported(models) && isNeeded(models, verifier) ? Math.min(at, now) : Infinity,
    );
  }

  /** False for someone with no link: a new address is not invited for a package that has gone. */
  async function answer(verifier: number, given: Parameters<typeof answerBody>[0]) {
    const admitted = await admit(world, people[verifier] ?? ana);
    await admitted?.page.answer(admitted.pass, answerBody(given));
    since.answered[verifier] = world.clock.now().getTime();
    return admitted !== undefined;
  }

  async function cancelByLink() {
    const newest = warningMails().at(-1);
    try {
      await (await visitAliveLink((newest && linkIn(newest, 'alive')) ?? `${world.url}/alive/none`)).cancel();
      for (const model of models) model.cancel();
    } catch (error) {
      if (!isRefusal(error, 'link_invalid')) throw error;
      const warnedOf = ({ isWaiting, isLive, quorumSince = 0 }: ModelPackage) =>
        isLive && isWaiting && Number(newest?.sentAt) > quorumSince;
      expect(models.filter(warnedOf), 'a warning’s link works through its wait').toEqual([]);
    }
  }

  async function changePackage({ kind, which, terms }: Action) {
    const { id, model } = held[which] ?? {};
    if (!id || !model?.isLive) return;
    const seen = await owner.latest({ id });
    if (kind === 'edit the note') await vault.packages.update(seen, { note: `${seen.note}.` });
    else if (kind === 'edit the terms') {
      if (JSON.stringify(terms) !== JSON.stringify(model.terms)) model.clearVotes();
      model.terms = terms;
      const [death = allOf()] = treeOf(model, people).children;
      const children = [death, ...seen.conditionTree.children.slice(1)];
      await vault.packages.update(seen, { conditionTree: { ...seen.conditionTree, children } });
    } else if (kind === 'pause or resume') {
      await (model.state === 'active'
        ? vault.packages.pause(seen)
        : vault.packages.resume(seen, { sendAtOnce: true }));
      model.state = model.state === 'active' ? 'paused' : 'active';
    } else if (model.shape.endsWith('tap') && model.state === 'active') {
      await (model.tapped
        ? vault.packages.withdrawApproval(seen)
        : vault.packages.approve(seen, { sendAtOnce: true }));
      model.tapped = !model.tapped;
    }
  }

  async function act(action: Action) {
    const { kind, verifier } = action;
    const now = world.clock.now().getTime();
    const person = people[verifier] ?? ana;
    if (kind === 'confirm') {
      await answer(verifier, 'died');
      for (const model of models) model.confirm(verifier, now);
    } else if (kind === 'withdraw' || kind === 'deny') {
      if (await answer(verifier, kind === 'deny' ? 'not_true' : 'none'))
        for (const model of models) model.withdraw(verifier);
    } else if (kind === 'cancel in the app') {
      await vault.account.cancelDeathReports();
      for (const model of models) model.cancel();
    } else if (kind === 'change an address') {
      people[verifier] = await vault.people.update(person, { email: addressFor(person.name) });
      for (const model of models) if (model.terms.named.includes(verifier)) model.clearVotes();
    } else await (kind === 'cancel by link' ? cancelByLink() : changePackage(action));
    for (const model of models) model.react(now);
    noteWhoIsNeeded(now);
  }

  /** The server says when a wait ended. That must lie between the bounds, and everything else follows exactly. */
  async function check(from: number, to: number, wasDown: boolean) {
    await vault.refresh();
    const warnings = warningMails().map(({ sentAt, subject }) => ({
      at: sentAt.getTime(),
      isLast: /hours? (left )?to cancel/.test(subject),
    }));
    for (const { id, model } of held) {
      const report = reportOf(id);
      if (model.isLive && model.isWaiting) {
        const end = latestEnd(model, history);
        if (report?.state === 'confirmed') {
          model.confirmedAt = Date.parse(report.waitingUntil ?? '');
          expect(model.confirmedAt, 'confirmed in time').toBeLessThanOrEqual(Math.min(end, to));
          expect(hadTheirChance(model, model.confirmedAt, warnings, history), 'not confirmed early').toBe(
            true,
          );
          checkDeadlines(warningMails(), model);
        } else {
          const neededUntil = model.shape === 'death or date' ? Math.min(to, model.date) : to;
          expect(neededUntil, 'no wait overruns').toBeLessThan(end);
        }
      }
    }
    const sentBefore = models.map(({ reportSends }) => [...reportSends]);
    lapseUntil(models, to, wasDown);
    for (const { id, model } of held) {
      const report = reportOf(id);
      model.pass(from, to, wasDown);

      const made = await world.context.db
        .select()
        .from(deliveries)
        .where(eq(deliveries.packageId, id))
        .orderBy(deliveries.occurrence);
      expect(
        made.map(({ createdAt }) => createdAt.getTime()),
        `the sends of “${model.shape}”`,
      ).toEqual(model.sends);
      expect(vault.contents.packagesById.get(id)?.state).toBe(model.state);
      if (!model.isLive) continue;
      expect(report?.confirmedBy ?? [], 'the votes').toEqual(model.votes.map((index) => people[index]?.id));
      expect(report?.state === 'confirmed').toBe(model.confirmedAt !== undefined);
    }
    await checkTold(from, to, sentBefore);
  }

  async function checkTold(from: number, to: number, sentBefore: number[][]) {
    noteWhoIsNeeded(to);
    checkApp(deathStanding(vault.contents), held);
    // A report that lapsed meanwhile took its sends with it at a moment that the model does not keep.
    if (models.every(({ reportSends }, index) => reportSends.length >= (sentBefore[index]?.length ?? 0))) {
      checkWhatHasGone(
        warningMails().filter(({ sentAt }) => sentAt.getTime() > from),
        models.map(({ reportSends }) => reportSends),
      );
    }
    for (const [verifier, person] of people.entries()) {
      const admitted = await admit(world, person);
      if (!admitted) continue;
      const status = await admitted.page.status(admitted.pass);
      checkPage(status, models, verifier);
      const [needed = Infinity, answered = 0] = [since.needed[verifier], since.answered[verifier]];
      if (needed <= to && status.answer === 'none' && history.troubleUntil < from)
        checkAsked(world.mailbox.to(person.email ?? ''), { reported: since.reported, needed, answered }, to);
    }
  }

  function checkMail() {
    const mailed = world.mailbox
      .to(maya.email ?? '')
      .filter(({ messageId }) => messageId?.endsWith('.delivery'));
    expect(mailed, 'one mail a Delivery').toHaveLength(models.flatMap(({ sends }) => sends).length);
  }

  return { act, check, checkMail, models };
}
