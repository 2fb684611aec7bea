// What a change to a package does to its confirmers and their reports. The caller holds the owner's lock.
import { conditionsOfKind } from '@sealpost/conditions';
import { goesByItself, isLive } from '@sealpost/contract';
import type { Context, Transaction } from '../../platform/context';
import type { StoredPackage } from '../packages/tables';
import { holdersOf, setRole } from '../trusted/roles';
import { confirmerRows } from './confirmers';
import { inLineWith, isHeld, stopped } from './holds';
import { mailConfirmers } from './invitations';
import { moveEvents } from './reports';
import { standingEvents } from './store';

/** Each event that a person is asked about. A package that awaits a tap holds no envelopes, and asks nobody yet. */
const askingsOf = (planned: StoredPackage) =>
  conditionsOfKind(planned.conditionTree, 'event')
    .filter(() => goesByItself(planned))
    .flatMap(({ id, params }) => params.confirmerIds.map((personId) => ({ id, personId })));

async function followConfirmers(
  context: Context,
  tx: Transaction,
  before: StoredPackage,
  after: StoredPackage,
) {
  const rows = (await confirmerRows(tx, after.ownerId)).map(({ confirmer }) => confirmer);
  const added = await setRole(
    context,
    tx,
    after.ownerId,
    'confirmer',
    rows.map(({ address }) => address),
  );

  const known = askingsOf(before);
  const newlyAsked = askingsOf(after)
    .filter(({ id, personId }) => !known.some((one) => one.id === id && one.personId === personId))
    .map(({ personId }) => rows.find((row) => row.personId === personId)?.address);
  const told = (await holdersOf(tx, after.ownerId, ['confirmer'])).filter(
    ({ id, address }) => newlyAsked.includes(address) || added.some((one) => one.id === id),
  );
  await mailConfirmers(context, tx, told, 'invitation');
}

/** Call it once the package and its sealing are written. */
export async function followEvents(
  context: Context,
  tx: Transaction,
  { before, after }: { before: StoredPackage; after: StoredPackage },
): Promise<void> {
  const hasEvents = [before, after].some(
    ({ conditionTree }) => conditionsOfKind(conditionTree, 'event').length > 0,
  );
  if (!hasEvents || after.state === 'draft') return;

  const moves = (await standingEvents(tx, after.ownerId, after.id)).map((report) => {
    const isKept = after.events.some(({ nodeId }) => nodeId === report.nodeId);
    // A package that another condition has finished leaves a hold nothing to decide.
    const isOver = !isKept || (isHeld(report) && !isLive(after.state));
    return { before: report, after: isOver ? stopped(report) : inLineWith(report, after.state === 'active') };
  });
  await moveEvents(
    context,
    tx,
    moves.filter((move) => move.after !== move.before),
  );
  await followConfirmers(context, tx, before, after);
}
