// What the journal's entries about deputies do to a restored vault.
import { and, eq, lt, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { withOwner } from '../../features/accounts/owner-lock';
import { addressChanges, wards } from '../../features/deputies/tables';
import { followDeputies, removeWard } from '../deputies/appointments';
import type { Replay, Step } from './stop-again';

/** The deputy was told the first time, so no mail goes. */
const dropChanges = ({ context, ownerId, note }: Replay, which: SQL | undefined) =>
  withOwner(context, ownerId, async (tx) => {
    const dropped = await tx
      .delete(addressChanges)
      .where(and(eq(addressChanges.ownerId, ownerId), which))
      .returning();
    await followDeputies(context, tx, ownerId);
    for (const { id } of dropped) note(`change of address ${id}  stopped again`);
  });

export const deputySteps: [kind: string, step: Step][] = [
  [
    'deputy_removed',
    ({ context, ownerId, note }, { subject }) =>
      removeWard(context, ownerId, eq(wards.id, subject)).then(() => note('a deputy removed again')),
  ],
  ['change_stopped', (replay, { subject }) => dropChanges(replay, eq(addressChanges.id, subject))],
  [
    'address_settled',
    (replay, { subject, detail }) =>
      dropChanges(
        replay,
        and(eq(addressChanges.subjectId, subject), lt(addressChanges.epoch, z.number().parse(detail.epoch))),
      ),
  ],
];
