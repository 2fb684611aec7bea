import type { ConditionTree } from '@sealpost/conditions';
import { canMove, routes, type Reseals } from '@sealpost/contract';
import { newId } from '@sealpost/sealing';
import { mailAddressOf, type Person } from '../vault/contents';
import { sealDeliveries } from '../deliveries/sealing';
import { requireAsSealed } from '../packages/binding';
import { sealEdit } from '../packages/edits';
import { sealPackage, type OnProgress } from '../packages/sealing';
import { inCareOf, packagesSealedFor } from './outlook';
import { followedName } from '../packages/planning/automatic-names';
import type { VaultSession } from '../vault/session';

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

/** The conditions that are to change with a person, by package id. */
export type NewConditions = ReadonlyMap<string, ConditionTree>;

/**
 * Seals again whatever holds a person's name or address, and edits the packages whose name or conditions follow them.
 * Nothing takes effect until the person is saved with it.
 */
export async function resealsFor(
  session: VaultSession,
  seen: Person,
  changed: Person,
  { onProgress, conditions }: { onProgress?: OnProgress; conditions?: NewConditions },
) {
  const { contents } = session;
  const pieces = inPieces(session);
  const people = new Map(contents.peopleById).set(seen.id, changed);
  // A new epoch may take their mail back from an address that a deputy gave.
  const hasMoved =
    seen.epoch !== changed.epoch ||
    mailAddressOf(seen, contents.peopleById) !== mailAddressOf(changed, people);
  const hasOtherDeputies = JSON.stringify(seen.appointments) !== JSON.stringify(changed.appointments);
  const changesEnvelopes =
    hasMoved ||
    hasOtherDeputies ||
    seen.name !== changed.name ||
    seen.knownAs !== changed.knownAs ||
    seen.careOfId !== changed.careOfId;
  const outdated = new Set(changesEnvelopes ? packagesSealedFor(seen.id, contents) : []);

  const work = contents.packages.flatMap((planned) => {
    if (!canMove(planned.state, 'edit')) return [];
    const moved = { ...planned, conditionTree: conditions?.get(planned.id) ?? planned.conditionTree };
    const isRenamed = seen.name !== changed.name && planned.recipientIds.includes(seen.id);
    const name = isRenamed ? followedName(planned, moved, contents.peopleById, people) : planned.name;
    const draft = name !== planned.name || conditions?.has(planned.id) ? { ...moved, name } : undefined;
    return draft || outdated.has(planned) ? { planned, draft } : [];
  });
  for (const { planned } of work) requireAsSealed(session, planned);
  for (const [index, { planned, draft }] of work.entries()) {
    const options = { people, onProgress: (share: number) => onProgress?.((index + share) / work.length) };
    const sealed = draft
      ? await sealEdit(session, planned, draft, options)
      : { sealing: await sealPackage(session, planned, options) };
    await pieces.add({ reseals: [{ packageId: planned.id, revision: planned.revision, ...sealed }] });
  }
  // A deputy may be named because a letter has failed, so that letter needs their key too.
  if (hasMoved || hasOtherDeputies) {
    const sharing = hasMoved ? inCareOf(seen.id, contents) : [];
    const household = new Set<string | null>([seen, ...sharing].map(({ id }) => id));
    const where = ({ recipientId }: { recipientId: string | null }) => household.has(recipientId);
    for (const resend of await sealDeliveries(session, { people, where }))
      await pieces.add({ resends: [resend] });
  }
  return pieces.rest();
}
