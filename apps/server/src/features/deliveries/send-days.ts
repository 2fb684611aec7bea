import { dayOfSend, type SendDay } from '@sealpost/conditions';
import { factsAt, nextSendDay } from '@sealpost/contract';
import { keyBy, uniq } from 'es-toolkit';
import type { Database } from '../../platform/context';
import { among } from '../../platform/database/many-rows';
import { withContents } from '../packages/contents';
import { birthDatesFor } from '../packages/schedule';
import { packages } from '../packages/tables';
import type { WholeDelivery } from './snapshots';

/** A look-up of the day that each of these deliveries is for, if it is mailed now. A preview shows the next send's. */
export async function sendDaysOf(db: Database, wholes: WholeDelivery[], now: Date) {
  const ids = uniq(wholes.map(({ delivery }) => delivery.packageId));
  const rows = await db.select().from(packages).where(among(packages.id, ids));
  const birthDates = await birthDatesFor(db, rows);
  const previews = wholes.filter(({ delivery }) => delivery.occurrence === null);
  const previewedRows = rows.filter(({ id }) => previews.some(({ delivery }) => delivery.packageId === id));
  const previewed = keyBy(previews.length > 0 ? await withContents(db, previewedRows) : [], ({ id }) => id);
  const byId = keyBy(rows, ({ id }) => id);

  return ({ delivery, recipient }: WholeDelivery): SendDay => {
    const [row, whole] = [byId[delivery.packageId], previewed[delivery.packageId]];
    if (delivery.occurrence === null) return whole ? nextSendDay(whole, birthDates, recipient.id, now) : {};
    const moments = { releasedAt: delivery.createdAt, mailedAt: now };
    return row ? dayOfSend(row.conditionTree, factsAt(row, birthDates, now), recipient.id, moments) : {};
  };
}
