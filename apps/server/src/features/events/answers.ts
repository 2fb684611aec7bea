// What a confirmer sees and says.
import { CONDITION_LIMITS, conditionsOfKind } from '@sealpost/conditions';
import { Refusal } from '@sealpost/contract';
import type { AskedEvent, EventId } from '@sealpost/contract/events';
import { randomUUID } from 'node:crypto';
import type { Context, Database } from '../../platform/context';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { lockOwner } from '../accounts/owner-lock';
import type { TrustedPerson } from '../trusted/tables';
import { isOwnerGone } from '../verification/reports';
import { confirmerRows } from './confirmers';
import { isHeld, reported } from './holds';
import { toldMail } from './owner-mail';
import { moveEvents, stopEvent } from './reports';
import { standingEvents } from './store';

/** Each report mails the owner, so one event cannot be reported and taken back without end. */
const REPORTS_A_DAY = 3;

async function eventsFor(db: Database, { ownerId, address }: TrustedPerson) {
  const rows = await confirmerRows(db, ownerId, address);
  const standing = await standingEvents(db, ownerId);
  const isGone = await isOwnerGone(db, ownerId);
  const ownIds = rows.map(({ confirmer }) => confirmer.personId);
  const events = rows.flatMap(({ confirmer: { packageId, personId, encNames }, planned }) =>
    conditionsOfKind(planned.conditionTree, 'event')
      .filter(({ params }) => params.confirmerIds.includes(personId))
      .map(({ id: nodeId, params: { holdDays = CONDITION_LIMITS.holdDays.usual } }) => {
        const report = standing.find((one) => one.packageId === packageId && one.nodeId === nodeId);
        const shown: AskedEvent = {
          packageId,
          nodeId,
          encNames,
          holdDays: isGone ? 0 : holdDays,
          stage: !report ? 'awaited' : isHeld(report) ? 'held' : 'happened',
          isOwn: report !== undefined && ownIds.includes(report.confirmedBy),
        };
        return { shown, report, personId, isActive: planned.state === 'active' };
      }),
  );
  // Two people can share an address.
  const once = new Map(events.map((one) => [`${one.shown.packageId} ${one.shown.nodeId}`, one]));
  return { events: [...once.values()], isGone };
}

export const askedEvents = async (db: Database, confirmer: TrustedPerson) => ({
  events: (await eventsFor(db, confirmer)).events.map(({ shown }) => shown),
});

export const answerEvent = (
  context: Context,
  confirmer: TrustedPerson,
  { packageId, nodeId, hasHappened }: EventId & { hasHappened: boolean },
) =>
  context.db.transaction(async (tx) => {
    const { ownerId } = confirmer;
    await context.clock.hold(tx);
    await lockOwner(tx, ownerId);
    const { events, isGone } = await eventsFor(tx, confirmer);
    const found = events.find(({ shown }) => shown.packageId === packageId && shown.nodeId === nodeId);
    if (!found) throw new Refusal('not_found', {}, 'You are no longer asked about this. Reload the page.');
    const { shown, report, personId, isActive } = found;

    if (!hasHappened && report) {
      if (!shown.isOwn || !isHeld(report))
        throw new Refusal('wrong_state', {}, 'This can no longer be taken back from here.');
      await stopEvent(context, tx, report);
    } else if (hasHappened && !report) {
      const key = `event-reports:${confirmer.id}:${packageId}:${nodeId}`;
      if ((await countUse(context, key, DAY, tx)).count > REPORTS_A_DAY)
        throw new Refusal('rate_limited', {}, 'You have said this three times today. Try again tomorrow.');
      const word = { id: randomUUID(), ownerId, packageId, nodeId, confirmedBy: personId };
      const after = reported({ ...word, waitingDays: shown.holdDays }, isActive, context.clock.now());
      await moveEvents(context, tx, [{ after }]);
      if (after.stage !== 'warning' && !isGone)
        await toldMail.queue(context, tx, [{ ownerId, reportId: after.id }]);
    }
    return askedEvents(tx, confirmer);
  });
