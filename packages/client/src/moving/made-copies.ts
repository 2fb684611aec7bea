import { type MadeCopy, routes } from '@sealpost/contract';
import type { Contents, Package } from '../vault/contents';
import type { VaultSession } from '../vault/session';
import { sealedCopyStanding, sealedMarkOf, vaultMarkOf } from './marks';
import type { OldVault } from './old-vault';
import type { CarriedState } from './state';

const noteSealed = (session: VaultSession, id: string, body: MadeCopy) =>
  session.call(routes.noteSealedCopy, { params: { id }, body });

/** Call these once a copy has been saved whole. */
export const madeCopyActions = (session: VaultSession) => ({
  async noteVaultCopy({ madeAt, state }: { madeAt: string; state: CarriedState }) {
    const mark = vaultMarkOf(state, session.contents.account.keys);
    await session.call(routes.noteVaultCopy, { body: { madeAt, mark } });
    await session.refresh();
  },

  /** `madeFrom` is the vault as it was when the copy was begun. */
  async noteSealedCopy(personId: string, { madeAt, madeFrom }: { madeAt: string; madeFrom: Contents }) {
    await noteSealed(session, personId, { madeAt, mark: sealedMarkOf(personId, madeFrom) });
    await session.refresh();
  },
});

/** A sealed copy that was up to date before a move is so again once the same packages are running. */
export async function carrySealedCopies(session: VaultSession, old: OldVault): Promise<void> {
  const wasActive = new Set(
    old.contents.packages.flatMap(({ id, state }) => (state === 'active' ? old.newId(id) : [])),
  );
  const asItWas = (planned: Package): Package =>
    wasActive.has(planned.id) ? { ...planned, state: 'active' } : planned;
  const resumed = { ...session.contents, packages: session.contents.packages.map(asItWas) };
  for (const person of old.contents.people) {
    const standing = sealedCopyStanding(person, old.contents);
    if (standing.is === 'missing') continue;
    const id = old.newId(person.id);
    const mark = standing.is === 'current' ? sealedMarkOf(id, resumed) : 'outdated';
    await noteSealed(session, id, { madeAt: standing.madeAt, mark });
  }
}
