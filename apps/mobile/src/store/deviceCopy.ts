import type { OpenVault } from '@sealpost/client';
import { AppState } from 'react-native';
import * as z from 'zod';
import { receiptStore } from '@/services/billing';
import { deviceStore } from '@/services/deviceStore';
import { holdPageOpen } from '@/services/items/holdPageOpen';
import { pushProgress } from '@/services/push';
import { vaultCache, vaultMemory } from '@/services/vaultCache';
import { useDraftKeeping, useDrafts } from './drafts';
import { toast } from './prompts';
import { onForget, onLock, useSession } from './session';

const SAVE_EVERY_MS = 250;

const draftStore = (accountId: string) => deviceStore('drafts', accountId);

onForget((accountId) =>
  Promise.all([draftStore, receiptStore, pushProgress].map((store) => store(accountId).clear())),
);
// Only for a deletion made here, or a server could wipe the memory by claiming one.
onForget(
  (accountId) => useSession.getState().signedOutBecause === 'deleted' && vaultMemory(accountId).clear(),
);

export async function openDrafts(vault: OpenVault): Promise<Record<string, unknown>> {
  const sealed = [...(await draftStore(vault.contents.account.id).read())];
  return Object.fromEntries(
    sealed.flatMap(([name, text]) => {
      try {
        return [[name, vault.openDraft(name, text, z.unknown())]];
      } catch {
        return [];
      }
    }),
  );
}

/** Keeps the sealed vault and the sealed drafts on the device up to date, until the vault locks. */
export function keepDeviceCopy(vault: OpenVault, drafts: Record<string, unknown>) {
  const { id } = vault.contents.account;
  const cache = vaultCache(id);
  const unsaved = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let warned = false;
  let writing = 0;

  async function save() {
    clearTimeout(timer);
    timer = undefined;
    const current = useDrafts.getState();
    const changed = [...unsaved].map((name) => [name, current[name]] as const);
    unsaved.clear();
    writing += changed.length;
    try {
      await Promise.all([
        draftStore(id).change(
          changed.map(([name, draft]) => [
            name,
            draft === undefined ? undefined : vault.sealDraft(name, draft),
          ]),
        ),
        useSession.getState().account && cache.save(vault.sealedVault),
        vault.rollback.saveMemory(),
      ]);
      useDraftKeeping.setState({ failing: false });
    } catch {
      useDraftKeeping.setState({ failing: true });
      changed.forEach(([name]) => unsaved.add(name));
      if (!warned)
        toast.error('This device is out of space, so drafts and the offline copy are not being kept.');
      warned = true;
    } finally {
      writing -= changed.length;
    }
  }

  const saveSoon = () => void (timer ??= setTimeout(save, SAVE_EVERY_MS));

  useDrafts.setState(drafts, true);
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && void save());
  const stops: (() => void)[] = [
    vault.subscribe(saveSoon),
    useDrafts.subscribe((now, before) => {
      for (const name in now) if (now[name] !== before[name]) unsaved.add(name);
      saveSoon();
    }),
    () => leaving.remove(),
    // A page that closes may drop a write that it has only begun.
    holdPageOpen(() => {
      if (unsaved.size > 0) void save();
      return writing > 0;
    }),
    onLock(() => {
      stops.forEach((stop) => stop());
      const saving = save();
      useDrafts.setState({}, true);
      return saving;
    }),
  ];
  void save();
}
