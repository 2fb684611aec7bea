// Mail to an owner about a confirmed event. Its name is sealed, so the mail can say only who confirmed it.
import { formatMoment, formatZone } from '@sealpost/conditions';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/context';
import { hashToken, newToken } from '../../platform/tokens';
import { findOwner } from '../accounts/account';
import { defineMailToOwner, ownerAddress } from '../accounts/mailboxes';
import { addressesOf, storedPeople } from '../people/rows';
import { defineAwaitedWarning } from '../verification/awaited-warning';
import { earliestEnd } from '../verification/stages';
import { timeInWords } from '../verification/wording';
import { standingEvents, storeEventMoves } from './store';
import { type EventReport, eventReports, holdLinks } from './tables';

export const confirmerAddress = async (db: Database, { ownerId, confirmedBy }: EventReport) =>
  addressesOf(await storedPeople(db, ownerId)).get(confirmedBy) ?? null;

const whoSaid = async (db: Database, report: EventReport) =>
  `${(await confirmerAddress(db, report)) ?? 'Someone you named'} says that something which one of your packages waits for has happened. Sealpost shows you which.`;

/** The warning at the start of a hold, and the reminder before its last day. */
export const holdWarning = defineAwaitedWarning<EventReport>({
  name: 'event-warning',
  waitsOf: standingEvents,
  store: storeEventMoves,
  async write({ db, clock, settings }, reader, [report]) {
    const to = await ownerAddress(db, reader);
    if (!to || !report) return null;
    const token = newToken();
    await db.insert(holdLinks).values({ tokenHash: hashToken(token), reportId: report.id });
    const now = clock.now();
    const end = earliestEnd(report, now);
    const left = timeInWords(end.getTime() - now.getTime());
    const timeZone = (await findOwner(db, reader.ownerId)).timeZone ?? 'UTC';
    const subject = `Someone says that the day has come: ${left} to stop it`;
    return {
      to,
      subject,
      heading: subject,
      blocks: [
        await whoSaid(db, report),
        'If that is right, there is nothing to do.',
        `If it is not, stop it by ${formatMoment(end, { timeZone })} ${formatZone(timeZone)}. After that the package can be sent.`,
        { button: 'Not yet: stop it', url: `${settings.publicUrl}/hold/${token}` },
      ],
    };
  },
});

/** For a report with no hold to warn of: its owner chose none, or has paused the package. */
export const toldMail = defineMailToOwner<{ ownerId: string; reportId: string }>({
  name: 'event-told',
  lane: 'urgent',
  async write({ db, settings }, { reportId, ...reader }) {
    const to = await ownerAddress(db, reader);
    const [report] = await db.select().from(eventReports).where(eq(eventReports.id, reportId));
    if (!to || !report || (report.stage !== 'gathering' && report.stage !== 'confirmed')) return null;
    const subject = 'Someone says that the day has come';
    return {
      to,
      subject,
      heading: subject,
      blocks: [
        await whoSaid(db, report),
        report.stage === 'gathering'
          ? 'That package is paused. Your days to stop it begin when you resume it.'
          : 'You chose to have no time to stop it, so the package goes as soon as its conditions allow.',
        { button: 'Open Sealpost', url: settings.publicUrl },
      ],
    };
  },
});
