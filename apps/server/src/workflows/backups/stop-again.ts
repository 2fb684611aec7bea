// What each kind of journal entry does to a restored vault.
import { birthdayPeopleIn, peopleIn } from '@sealpost/conditions';
import { isLive, Refusal, vaultKeysSchema } from '@sealpost/contract';
import { and, eq, ne } from 'drizzle-orm';
import * as z from 'zod';
import { withOwner } from '../../features/accounts/owner-lock';
import { sessions, users } from '../../features/accounts/tables';
import { revokeDelivery } from '../../features/deliveries/activity';
import { holds, revokeDeliveries } from '../../features/deliveries/ending';
import { deliveries } from '../../features/deliveries/tables';
import { withContents, type WholePackage } from '../../features/packages/contents';
import { storedPackages } from '../../features/packages/rows';
import { mailReaders } from '../../features/people/mail-tables';
import { storedPeople } from '../../features/people/rows';
import { moveReports } from '../../features/verification/reports';
import { ended, recounted } from '../../features/verification/stages';
import { watchedPackages } from '../../features/verification/watched';
import type { Context } from '../../platform/context';
import { ERASURE } from '../../platform/journal/files';
import type { JournalEntry } from '../../platform/journal/tables';
import { eraseAccount } from '../accounts/erase';
import { deleteItem } from '../items/delete';
import { applyChange } from '../packages/change';
import { deletePerson } from '../people/people';
import { deputySteps } from './deputy-steps';
import { restartCheckIns } from '../../features/check-ins/steps';
import { stopEvent } from '../../features/events/reports';
import { standingEvents } from '../../features/events/store';

/** The replay of one account's entries. */
export interface Replay {
  context: Context;
  ownerId: string;
  /** Says what was done, for the operator. */
  note(line: string): void;
  /** Packages whose changes since the backup are lost. They stay paused until their owner has looked. */
  forReview: Set<string>;
}

/** A `Refusal` means that the backup has nothing left to stop. */
export type Step = (replay: Replay, entry: JournalEntry) => Promise<unknown>;

const move = (
  { context, ownerId }: Replay,
  id: string,
  kind: 'pause' | 'resume' | 'delete' | 'withdrawApproval',
) => applyChange(context, { ownerId, id }, { kind }, { sendAtOnce: true });

/** A sealing cannot be made anew without the owner, so a package that they changed is kept from going as it was. */
async function pauseForReview(replay: Replay, why: string, concerns: (row: WholePackage) => boolean) {
  const { db } = replay.context;
  const live = (await storedPackages(db, replay.ownerId)).filter(({ state }) => isLive(state));
  for (const { id, state } of (await withContents(db, live)).filter(concerns)) {
    if (replay.forReview.has(id)) continue;
    if (state === 'active') await move(replay, id, 'pause');
    replay.forReview.add(id);
    replay.note(`package ${id}  paused until its owner resumes it: ${why}`);
  }
}

const accessSchema = z.object({
  email: z.string(),
  second_email: z.string().nullable(),
  password_hash: z.string().nullable(),
  keys: vaultKeysSchema,
});

const restoreAccess: Step = async ({ context: { db }, ownerId, note }, { detail }) => {
  const { email, second_email: secondEmail, password_hash: passwordHash, keys } = accessSchema.parse(detail);
  const isTaken = (await db.$count(users, and(eq(users.email, email), ne(users.id, ownerId)))) > 0;
  const [before] = await db.select().from(users).where(eq(users.id, ownerId));
  await db
    .update(users)
    // Keys that were first made after the backup would come without their proof.
    .set({ secondEmail, passwordHash, ...(before?.keys && { keys }), ...(!isTaken && { email }) })
    .where(eq(users.id, ownerId));
  note('has the latest addresses, password and passphrase');
  if (isTaken) note(`keeps this address, since another account has ${email}`);
};

const stopSchema = z.object({
  stop_token_hash: z.string(),
  stopped: z.boolean(),
  children_stopped: z.boolean(),
});

const restoreMailStop: Step = async ({ context: { db }, ownerId, note }, { subject: address, detail }) => {
  const {
    stop_token_hash: stopTokenHash,
    stopped,
    children_stopped: childrenStopped,
  } = stopSchema.parse(detail);
  await db
    .insert(mailReaders)
    .values({ ownerId, address, stopTokenHash, stopped, childrenStopped })
    .onConflictDoUpdate({
      target: [mailReaders.ownerId, mailReaders.address],
      set: { stopped, childrenStopped },
    });
  note(`mail to ${address} ${stopped ? 'stopped' : 'allowed'} again`);
};

const pauseForAddress: Step = async (replay, { subject }) => {
  const household = (await storedPeople(replay.context.db, replay.ownerId))
    .filter(({ id, careOfId }) => id === subject || careOfId === subject)
    .map(({ id }) => id);
  await pauseForReview(replay, 'it has an address that was changed', ({ recipientIds, conditionTree }) =>
    [...recipientIds, ...peopleIn(conditionTree)].some((id) => household.includes(id)),
  );
};

const reportSchema = z.object({ stage: z.string(), confirmed_by: z.array(z.string()) });

/** Verifiers and the owner were told the first time, so no mail goes. */
const setReportBack: Step = ({ context, ownerId, note }, { subject, detail }) =>
  withOwner(context, ownerId, async (tx) => {
    const watched = (await watchedPackages(tx, ownerId)).find(({ report }) => report?.id === subject);
    const before = watched?.report;
    if (!before || !isLive(watched.state)) return;
    const { stage, confirmed_by: standing } = reportSchema.parse(detail);
    const isOver = stage === 'cancelled' || stage === 'rejected';
    const confirmedBy = before.confirmedBy.filter((id) => standing.includes(id));
    const after = isOver
      ? ended(before, stage)
      : recounted({ ...before, confirmedBy }, watched.state === 'active', context.clock.now());
    await moveReports(context, tx, [{ before, after }]);
    note(`package ${before.packageId}  ${isOver ? 'death report ended' : 'confirmation withdrawn'} again`);
  });

const stopEventAgain: Step = ({ context, ownerId, note }, { subject }) =>
  withOwner(context, ownerId, async (tx) => {
    const report = (await standingEvents(tx, ownerId)).find(({ id }) => id === subject);
    if (report && (await stopEvent(context, tx, report)))
      note(`package ${report.packageId}  event stopped again`);
  });

const checkInSchema = z.object({ months: z.int().nullable(), away_until: z.coerce.date().nullable() });

const endSilenceAgain: Step = ({ context, ownerId, note }, { detail }) =>
  withOwner(context, ownerId, async (tx) => {
    const { months, away_until: awayUntil } = checkInSchema.parse(detail);
    await restartCheckIns(context, tx, ownerId, { months, awayUntil });
    note('was heard from, so check-ins count from now');
  });

const revokeAgain: Step = async (replay, { subject: id, detail }) => {
  const { context, ownerId } = replay;
  if ((await context.db.$count(deliveries, eq(deliveries.id, id))) > 0) {
    await revokeDelivery(context, ownerId, id);
    replay.note(`delivery ${id}  revoked again`);
  } else if (detail.occurrence !== null) {
    // It was sent after the backup, which would send it once more.
    await pauseForReview(replay, 'a send of it was revoked', (row) => row.id === detail.package_id);
  }
};

const deleteItemAgain: Step = async (replay, { subject: id }) => {
  const { context, ownerId } = replay;
  try {
    await deleteItem(context, ownerId, id);
    replay.note(`item ${id}  deleted again`);
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'in_use')) throw error;
    // In the backup it is all that some package holds.
    await pauseForReview(replay, 'it has an item that was deleted', ({ itemIds }) => itemIds.includes(id));
    await withOwner(context, ownerId, (tx) =>
      revokeDeliveries(tx, and(eq(deliveries.ownerId, ownerId), holds(tx, id)), {
        reason: 'restored',
        at: context.clock.now(),
      }),
    );
    replay.note(`item ${id}  comes back, with its links revoked`);
  }
};

const deletePersonAgain: Step = async (replay, { subject: id }) => {
  try {
    await deletePerson(replay.context, replay.ownerId, id);
    replay.note(`person ${id}  deleted again`);
  } catch (error) {
    // Whichever package still names them was edited, and is paused for that.
    if (!(error instanceof Refusal && error.code === 'in_use')) throw error;
    replay.note(`person ${id}  comes back, with their links revoked`);
  }
};

/** A package that was resumed is paused first all the same, so that a death wait starts again as it did then. */
const repeatPause: Step = async (replay, { subject: id, detail }) => {
  if (replay.forReview.has(id)) return;
  const [row] = await storedPackages(replay.context.db, replay.ownerId, [id]);
  if (row?.state === 'active') await move(replay, id, 'pause');
  if (!row || !isLive(row.state)) return;
  if (detail.state === 'paused') return replay.note(`package ${id}  paused again`);
  await move(replay, id, 'resume');
  replay.note(`package ${id}  paused and resumed again`);
};

/** In order. Whatever can make a package send comes last, when all that could stop it has been done. */
export const steps: [kind: string, step: Step][] = [
  [ERASURE, ({ context, ownerId, note }) => eraseAccount(context, ownerId).then(() => note('erased again'))],
  ['access_changed', restoreAccess],
  [
    'session_ended',
    ({ context }, { subject }) => context.db.delete(sessions).where(eq(sessions.tokenHash, subject)),
  ],
  ['mail_stop_changed', restoreMailStop],
  ...deputySteps,
  [
    'package_deleted',
    (replay, { subject: id }) =>
      move(replay, id, 'delete').then(() => replay.note(`package ${id}  deleted again`)),
  ],
  ['report_set_back', setReportBack],
  ['event_stopped', stopEventAgain],
  ['owner_heard', endSilenceAgain],
  [
    'package_edited',
    (replay, { subject }) => pauseForReview(replay, 'it was edited', ({ id }) => id === subject),
  ],
  ['address_changed', pauseForAddress],
  [
    'birth_date_changed',
    (replay, { subject }) =>
      pauseForReview(replay, 'it depends on a birth date that was changed', ({ conditionTree }) =>
        birthdayPeopleIn(conditionTree).includes(subject),
      ),
  ],
  ['delivery_revoked', revokeAgain],
  ['item_deleted', deleteItemAgain],
  ['person_deleted', deletePersonAgain],
  ['pause_changed', async (replay, entry) => entry.detail.state === 'paused' && repeatPause(replay, entry)],
  [
    'tap_withdrawn',
    (replay, { subject: id }) =>
      move(replay, id, 'withdrawApproval').then(() => replay.note(`package ${id}  tap taken back again`)),
  ],
  ['pause_changed', async (replay, entry) => entry.detail.state !== 'paused' && repeatPause(replay, entry)],
];
