// A package takes an item only once it is uploaded, which may be long after its owner has left the screen or gone offline.
import { savePackageEdit, Unreachable, withAdditions, type Addition, type OpenVault } from '@sealpost/client';
import { canMove, isRefusal } from '@sealpost/contract';
import * as z from 'zod';
import { create } from 'zustand';
import { useConnection } from './connection';
import { useDrafts } from './drafts';
import { asking, toast } from './prompts';
import { onLock, useSession } from './session';

/** Kept with the drafts, so sealed, and still there after a lock or a restart. */
export const ADDITIONS_KEY = 'package-additions';

const additionsSchema = z
  .array(z.object({ packageId: z.string(), itemId: z.string(), key: z.string().optional() }))
  .catch([]);

type Waiting = z.infer<typeof additionsSchema>[number];

export const additionsIn = (stored: unknown): Waiting[] => (stored ? additionsSchema.parse(stored) : []);

const waiting = () => additionsIn(useDrafts.getState()[ADDITIONS_KEY]);
const keep = (all: Waiting[]) => useDrafts.setState({ [ADDITIONS_KEY]: all.length > 0 ? all : undefined });

/** Why a package refused its additions, by package id. They are not tried again until the owner asks. */
export const useRefusedAdditions = create<Record<string, unknown>>(() => ({}));
onLock(() => useRefusedAdditions.setState({}, true));

export const retryAdditions = (packageId: string) => useRefusedAdditions.setState({ [packageId]: undefined });

export const dropAdditions = (packageId: string, itemIds: string[]) =>
  keep(waiting().filter((one) => one.packageId !== packageId || !itemIds.includes(one.itemId)));

export function addToPackage(packageId: string, additions: Addition[]) {
  const isReplaced = (one: Waiting) =>
    one.packageId === packageId && additions.some(({ itemId }) => itemId === one.itemId);
  keep([...waiting().filter((one) => !isReplaced(one)), ...additions.map((one) => ({ ...one, packageId }))]);
  retryAdditions(packageId);
}

const isOpen = (vault: OpenVault) => useSession.getState().vault === vault;

async function save(vault: OpenVault, packageId: string, additions: Addition[]) {
  const seen = vault.contents.packagesById.get(packageId);
  if (!seen || !canMove(seen.state, 'edit')) {
    return toast.error('That package can no longer be changed. What you added to it is still in your vault.');
  }
  await savePackageEdit(asking(vault), seen, withAdditions(seen, additions));
}

type Report = (failure: unknown) => void;

/** Says whether the server could be reached. */
async function apply(
  vault: OpenVault,
  packageId: string,
  additions: Waiting[],
  report: Report,
): Promise<boolean> {
  try {
    await save(vault, packageId, additions).catch(async (failure: unknown) => {
      if (!isRefusal(failure, 'stale')) throw failure;
      await vault.refresh();
      await save(vault, packageId, additions);
    });
    const done = new Set(additions.map((one) => JSON.stringify(one)));
    if (isOpen(vault)) keep(waiting().filter((one) => !done.has(JSON.stringify(one))));
  } catch (failure) {
    if (failure instanceof Unreachable || !isOpen(vault)) return false;
    useRefusedAdditions.setState({ [packageId]: failure });
    report(failure);
  }
  return true;
}

function nextReady({ contents }: OpenVault): Waiting[] {
  const refused = useRefusedAdditions.getState();
  const ready = waiting().filter(
    ({ packageId, itemId }) => !refused[packageId] && contents.itemsById.get(itemId)?.uploaded,
  );
  return ready.filter(({ packageId }) => packageId === ready[0]?.packageId);
}

/** Puts each addition in its package as soon as it can be. Gives a function that stops this. */
export function watchAdditions(vault: OpenVault, report: Report): () => void {
  let isBusy = false;
  async function work() {
    if (isBusy) return;
    isBusy = true;
    while (isOpen(vault) && useConnection.getState().online) {
      const additions = nextReady(vault);
      if (!additions[0] || !(await apply(vault, additions[0].packageId, additions, report))) break;
    }
    isBusy = false;
  }
  const wake = () => void work();
  const stops = [
    vault.subscribe(wake),
    useConnection.subscribe(wake),
    useRefusedAdditions.subscribe(wake),
    useDrafts.subscribe((now, before) => now[ADDITIONS_KEY] !== before[ADDITIONS_KEY] && wake()),
  ];
  wake();
  return () => stops.forEach((stop) => stop());
}
