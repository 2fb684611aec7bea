// What a deputy sees and does on their page.
import { Refusal } from '@sealpost/contract';
import { type DeputyPage, serialAfter } from '@sealpost/contract/deputies';
import { withOwner } from '../../features/accounts/owner-lock';
import { mailAgain } from '../../features/deliveries/reissue';
import { arrangementsOf, changeRow } from '../../features/deputies/rows';
import type { StoredChange } from '../../features/deputies/tables';
import { trustedWithPass } from '../../features/trusted/visits';
import type { Context, Database, Transaction } from '../../platform/context';
import type { Reader } from '../../platform/mail/readers';
import { countUse } from '../../platform/operations/rate-counts';
import { DAY } from '../../platform/time';
import { stopChange } from './changes';
import { outlookAt } from './outlook';

const RESENDS_A_DAY = 3;

async function pageOf(db: Database, reader: Reader, now: Date): Promise<DeputyPage> {
  const all = await arrangementsOf(db, reader.ownerId);
  const outlooks = await outlookAt(db, reader, all);
  const shown = (change: StoredChange | undefined) => (change ? changeRow(change, now) : null);
  return {
    appointments: all.deputiesAt(reader.address).map(({ id, epoch, counter }) => ({
      id,
      epoch,
      nextCounter: serialAfter(counter, now),
      change: shown(all.underWay(id)),
      wards: outlooks
        .filter(({ ward }) => ward.deputyId === id)
        .map(({ ward: { personId, encWard, counter: last }, nextDueAt, ...outlook }) => {
          const other = all.deputiesFor(personId).find((deputy) => deputy.id !== id);
          return {
            ...outlook,
            personId,
            encWard,
            nextCounter: serialAfter(last, now),
            nextDueAt: nextDueAt?.toISOString() ?? null,
            change: shown(all.underWay(personId)),
            otherDeputyChange: shown(other && all.underWay(other.id)),
          };
        }),
    })),
    offers: all.offersTo(reader.address).map(({ id, deputyId }) => ({
      changeId: id,
      from: all.deputies.find((deputy) => deputy.id === deputyId)?.address ?? '',
      wards: all.wardsOf(deputyId),
    })),
  };
}

/** Acts for a deputy and gives their page as it then is. Each act checks their powers under the owner's lock. */
export async function asDeputy(
  context: Context,
  { params, pass }: { params: { token: string }; pass: string },
  act?: (tx: Transaction, deputy: Reader) => Promise<unknown>,
): Promise<DeputyPage> {
  const deputy = await trustedWithPass(context, params.token, pass, 'deputy');
  if (act) await withOwner(context, deputy.ownerId, (tx) => act(tx, deputy));
  return pageOf(context.db, deputy, context.clock.now());
}

export async function stopAsDeputy(
  context: Context,
  tx: Transaction,
  { ownerId, address }: Reader,
  changeId: string,
) {
  const all = await arrangementsOf(tx, ownerId);
  const change = all.changes.find(({ id }) => id === changeId);
  const mayStop =
    change &&
    (all.offersTo(address).includes(change) || all.watchersOf(change).some((one) => one.address === address));
  if (!mayStop) throw new Refusal('not_found', {}, 'That change has already been stopped.');
  await stopChange(context, tx, ownerId, changeId);
}

/** Only what has already fallen due, and only to the address that it has. */
export async function resendAsDeputy(context: Context, tx: Transaction, deputy: Reader, deliveryId: string) {
  const outlooks = await outlookAt(tx, deputy, await arrangementsOf(tx, deputy.ownerId));
  if (!outlooks.some(({ troubles }) => troubles.some((trouble) => trouble.deliveryId === deliveryId)))
    throw new Refusal('not_found', {}, 'That no longer needs sending again.');
  if ((await countUse(context, `deputy-resends:${deliveryId}`, DAY, tx)).count > RESENDS_A_DAY)
    throw new Refusal(
      'rate_limited',
      {},
      'That has been sent again several times today. Please try tomorrow.',
    );
  await mailAgain(context, tx, [{ id: deliveryId }], 'resend');
}
