// A copy can take hours to download. It is all ciphertext, so it goes on when its screen closes or the vault locks.
import type { OpenVault, PreparedCopy } from '@sealpost/client';
import { create } from 'zustand';
import type { CopyPlace } from '@/services/copyPlace';
import { toast } from './prompts';
import { useSession } from './session';

export type CopyDownload =
  | { is: 'running'; sizeBytes: number; percent: number; stop(): void }
  | { is: 'saved'; where: string }
  | { is: 'failed'; failure: unknown };

/** By what is being copied: "vault", or a person's id. */
export const useCopyDownloads = create<Record<string, CopyDownload | undefined>>(() => ({}));

export const forgetCopyDownload = (subject: string) => useCopyDownloads.setState({ [subject]: undefined });

/** Undefined if the owner signs out first. */
const nextUnlockedVault = () =>
  new Promise<OpenVault | undefined>((resolve) => {
    const stop = useSession.subscribe(look);
    function look() {
      const { account, vault } = useSession.getState();
      if (account && !vault) return;
      stop();
      resolve(vault ?? undefined);
    }
    look();
  });

interface Order {
  subject: string;
  copy: PreparedCopy;
  writeTo: CopyPlace;
  /** Runs once the copy is saved whole and the vault is unlocked. */
  onSaved(vault: OpenVault): Promise<unknown>;
  /** A copy that was stopped cannot be downloaded again. */
  onStopped(): void;
}

export async function downloadCopy({ subject, copy, writeTo, onSaved, onStopped }: Order): Promise<void> {
  const { sizeBytes } = copy;
  if (useCopyDownloads.getState()[subject]?.is === 'running') return;
  const stopping = new AbortController();
  const stop = () => stopping.abort();
  const unwatch = useSession.subscribe(({ account }) => !account && stop());
  const show = (download: CopyDownload | undefined) => useCopyDownloads.setState({ [subject]: download });
  let shown = -1;
  function onProgress(bytes: number) {
    const percent = Math.floor((100 * bytes) / sizeBytes);
    if (percent > shown) show({ is: 'running', sizeBytes, percent: (shown = percent), stop });
  }

  onProgress(0);
  try {
    show({ is: 'saved', where: await writeTo({ signal: stopping.signal, onProgress }) });
  } catch (failure) {
    if (!stopping.signal.aborted) return show({ is: 'failed', failure });
    // A browser would go on by itself. If the server can't be told, it is not sending either.
    void copy.end().catch(() => undefined);
    show(undefined);
    return onStopped();
  } finally {
    unwatch();
  }
  const vault = await nextUnlockedVault();
  if (vault) await onSaved(vault).catch(() => toast.error('The date of this copy could not be noted.'));
}

// How a download ended is not for whoever signs in next.
useSession.subscribe(
  ({ account }, before) => !account && before.account && useCopyDownloads.setState({}, true),
);
