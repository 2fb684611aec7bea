import { routes, type Reseals } from '@sealpost/contract';
import { newId } from '@sealpost/sealing';
import { mailAddressOf, type Person } from './contents';
import { sealDeliveries } from './delivery-sealing';
import { requireAsSealed } from './package-binding';
import { sealPackage, type OnProgress } from './package-sealing';
import { inCareOf, packagesSealedFor } from './person-outlook';
import type { VaultSession } from './vault-session';

/** A piece passes this only if it is one package, which the server's limit on a body has room for. */
const PIECE_BYTES = 1024 * 1024;

/** Gathers sealings, and sends them ahead whenever a piece is full. The last piece goes with the change itself. */
function inPieces(session: VaultSession) {
  const id = newId();
  let piece: Reseals = { reseals: [], resends: [] };
  let [bytes, count] = [0, 0];
  return {
    async add({ reseals = [], resends = [] }: Partial<Reseals>) {
      const size = JSON.stringify([reseals, resends]).length;
      if (bytes > 0 && bytes + size > PIECE_BYTES) {
        await session.call(routes.stageReseals, { params: { id }, body: piece });
        count += piece.reseals.length + piece.resends.length;
        [piece, bytes] = [{ reseals: [], resends: [] }, 0];
      }
      piece.reseals.push(...reseals);
      piece.resends.push(...resends);
      bytes += size;
    },
    rest: () => ({ ...piece, staged: count > 0 ? { id, count } : undefined }),
  };
}

/** Seals again whatever holds a person's name or address. Nothing takes effect until the person is saved with it. */
export async function resealsFor(
  session: VaultSession,
  seen: Person,
  changed: Person,
  onProgress?: OnProgress,
) {
  const { contents } = session;
  const pieces = inPieces(session);
  const people = new Map(contents.peopleById).set(seen.id, changed);
  const hasMoved = mailAddressOf(seen, contents.peopleById) !== mailAddressOf(changed, people);
  if (!hasMoved && seen.name === changed.name && seen.careOfId === changed.careOfId) return pieces.rest();

  const packages = packagesSealedFor(seen.id, contents);
  for (const planned of packages) requireAsSealed(session, planned);
  for (const [index, planned] of packages.entries()) {
    const sealing = await sealPackage(session, planned, {
      people,
      onProgress: (share) => onProgress?.((index + share) / packages.length),
    });
    await pieces.add({ reseals: [{ packageId: planned.id, revision: planned.revision, sealing }] });
  }
  if (hasMoved) {
    const household = new Set<string | null>([seen, ...inCareOf(seen.id, contents)].map(({ id }) => id));
    const where = ({ recipientId }: { recipientId: string | null }) => household.has(recipientId);
    for (const resend of await sealDeliveries(session, { people, where }))
      await pieces.add({ resends: [resend] });
  }
  return pieces.rest();
}
