import { isRefusal, Refusal, routes } from '@sealpost/contract';
import { deputyActions } from '../deputies/actions';
import { packageActions } from '../packages/actions';
import type { OnProgress } from '../packages/sealing';
import type { Package } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { bringIn, type BringInOptions, hasArrived, requireRoom } from './bring-in';
import { madeCopyActions } from './made-copies';
import { oldVaultIn, type OpenedCopy } from './old-vault';
import { moveRecordOf, sealMoveRecord } from './record';
import { overdueAt, type ReviewedPackage, reviewOf } from './review';

export type IncomingVault = ReturnType<ReturnType<typeof movingActions>['inspect']>;

export function movingActions(session: VaultSession) {
  /** Undefined unless a vault has arrived and waits to be resumed. */
  function review(now = session.now()) {
    const record = session.contents.account.move?.stage === 'review' ? moveRecordOf(session) : undefined;
    return record && reviewOf(record, session.contents, now);
  }

  async function inviteDeputies(onEach: () => void) {
    const deputies = deputyActions(session);
    for (const { ward, person } of review()?.deputies ?? []) {
      await deputies.name(session.contents.peopleById.get(ward.id) ?? ward, person);
      onEach();
    }
  }

  async function finish() {
    const { move } = session.contents.account;
    const record = moveRecordOf(session);
    if (!move || !record) throw new Refusal('stale');
    const encRecord = sealMoveRecord(session, { copyId: record.copyId, madeAt: record.madeAt });
    await session.call(routes.saveMove, { body: { id: move.id, stage: 'done', encRecord } });
  }

  return {
    ...madeCopyActions(session),
    review,

    /** Says what a copy holds, and changes nothing. Throws if this account cannot take it at all. */
    inspect(opened: OpenedCopy) {
      const old = oldVaultIn(session, opened);
      const { people, packages, peopleById } = old.contents;
      const isCopied = new Set(old.items);
      const unreadable = old.items.filter((item) => old.copy.faultOf(item));
      const readable = old.items.filter((item) => !unreadable.includes(item));
      return {
        hasArrived: hasArrived(session, old),
        ownerName: old.ownerName,
        madeAt: old.manifest.madeAt,
        counts: { items: readable.length, people: people.length, packages: packages.length },
        sizeBytes: readable.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
        /** Packages with a send that has fallen due since the copy was made. */
        overdue: packages.filter(
          (one) => one.state === 'active' && overdueAt(one, peopleById, session.now()),
        ),
        /** The copy was made without them, or has lost them since. */
        lacking: [...old.contents.items.filter((item) => !isCopied.has(item)), ...unreadable],
        checkRoom: () => requireRoom(session, old, readable),
        bringIn: (options: BringInOptions) => bringIn(session, old, options),
      };
    },

    /**
     * Names the deputies again, then seals and resumes these packages as they were reviewed. One that has changed
     * since, or has come to send at once, stays paused and is given back. The move is over when none is.
     */
    async resume(
      chosen: ReviewedPackage[],
      onProgress?: OnProgress,
    ): Promise<{ planned: Package; refusal: Refusal }[]> {
      const packages = packageActions(session);
      const steps = chosen.length + (review()?.deputies.length ?? 0);
      let done = 0;
      const step = () => onProgress?.(++done / steps);
      // First, so that each envelope is sealed once, with its deputies' keys in it.
      await inviteDeputies(step);
      const refused = [];
      for (const { planned, sentItemIds } of chosen) {
        try {
          if (session.contents.packagesById.get(planned.id)?.movedIn)
            await packages.resume(planned, { sendAtOnce: sentItemIds.length > 0 });
        } catch (refusal) {
          if (!isRefusal(refusal, 'consent_needed', 'stale', 'not_ready', 'wrong_state', 'not_found'))
            throw refusal;
          refused.push({ planned, refusal });
        }
        step();
      }
      if (refused.length === 0) await finish();
      await session.refresh();
      return refused;
    },
  };
}
