import { Refusal } from '@sealpost/contract';
import type { VaultSession } from '../session';
import type { Difference } from './compare';
import { putBack } from './put-back';

const shown = (differences: Difference[]) =>
  JSON.stringify(differences.map(({ key, known, now }) => [key, known, now]));

/** Each action takes the differences as the owner saw them, and is refused as `stale` if they have changed since. */
export function rollbackActions(session: VaultSession) {
  function asSeen(seen: Difference[]): Difference[] {
    const { suspected } = session.watch.differencesIn(session.sealedVault);
    if (shown(suspected) === shown(seen)) return suspected;
    throw new Refusal('stale', {}, 'Your vault has just changed again. Please look through it once more.');
  }

  return {
    /** Where the server's vault has gone back from what this device knew. Nothing is sealed while there are any. */
    differences: () => session.watch.differencesIn(session.sealedVault).confirmed,

    async accept(seen: Difference[]) {
      session.watch.memory.set(asSeen(seen).map(({ key, accepted }) => [key, accepted]));
      session.apply((sealedVault) => sealedVault);
      await session.watch.memory.save();
    },

    /** What cannot be put back stays among the differences. */
    putBack: async (seen: Difference[]) => putBack(session, asSeen(seen)).finally(session.refresh),

    /** The memory saves itself. This waits for that, and rejects if the device could not store it. */
    saveMemory: session.watch.memory.save,
  };
}
