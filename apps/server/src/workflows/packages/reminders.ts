import { and, lte, min } from 'drizzle-orm';
import { lockOwners } from '../../features/accounts/owner-lock';
import { withContents } from '../../features/packages/contents';
import { nextReminderAt, remindersOf } from '../../features/packages/reminders';
import { BATCH, birthDatesFor } from '../../features/packages/schedule';
import { packages } from '../../features/packages/tables';
import { among, updateRows } from '../../platform/database/many-rows';
import type { Duty } from '../../platform/feature';
import { tellOwners } from './package-mail';

export const remindOwners: Duty = {
  name: 'remind-of-repeats',
  async nextDueAt({ db }) {
    const [row] = await db.select({ at: min(packages.remindAt) }).from(packages);
    return row?.at ?? null;
  },
  run: (context) =>
    context.db.transaction(async (tx) => {
      const now = context.clock.now();
      const isDue = lte(packages.remindAt, now);
      const found = await tx
        .select({ id: packages.id, ownerId: packages.ownerId })
        .from(packages)
        .where(isDue)
        .orderBy(packages.remindAt)
        .limit(BATCH);
      if (found.length === 0) return;
      await lockOwners(tx, found);
      const rows = await tx
        .select()
        .from(packages)
        .where(and(isDue, among(packages.id, found)));
      const birthDates = await birthDatesFor(tx, rows);
      const news = (await withContents(tx, rows)).flatMap((row) =>
        remindersOf(row, birthDates, row.remindAt ?? now, now).map((reminder) => ({
          ...reminder,
          ownerId: row.ownerId,
          packageId: row.id,
        })),
      );
      await updateRows(
        tx,
        packages,
        ['remindAt'],
        rows.map((row) => ({ id: row.id, remindAt: nextReminderAt(row, birthDates, now) })),
      );
      await tellOwners(context, tx, news);
    }),
};
