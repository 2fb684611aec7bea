import type { OpenVault, PreparedCopy } from '@sealpost/client';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAction } from '@/components/kit';
import { chooseCopyPlace } from '@/services/copyPlace';
import { downloadCopy, forgetCopyDownload, useCopyDownloads } from '@/store/copyDownloads';

export type CopyMaking<Copy extends PreparedCopy = PreparedCopy> = ReturnType<typeof useCopyDownload<Copy>>;

/**
 * Prepares a copy at once, since a browser lets a download begin only straight after a tap.
 * `subject` is "vault", or a person's id.
 */
export function useCopyDownload<Copy extends PreparedCopy>(
  subject: string,
  prepare: () => Promise<Copy>,
  onSaved: (vault: OpenVault, copy: Copy) => Promise<unknown>,
) {
  const download = useCopyDownloads((downloads) => downloads[subject]);
  const [attempt, setAttempt] = useState(0);
  const [{ copy, failure }, setPrepared] = useState<{ copy?: Copy; failure?: unknown }>({});
  const latestPrepare = useLatestCallback(prepare);

  useEffect(() => {
    let isWanted = true;
    // The vault may have changed since an earlier copy was saved.
    if (useCopyDownloads.getState()[subject]?.is === 'saved') forgetCopyDownload(subject);
    latestPrepare().then(
      (copy) => isWanted && setPrepared({ copy }),
      (failure: unknown) => isWanted && setPrepared({ failure }),
    );
    return () => {
      isWanted = false;
      // Its ending has been seen by now.
      if (useCopyDownloads.getState()[subject]?.is !== 'running') forgetCopyDownload(subject);
    };
  }, [subject, attempt, latestPrepare]);

  /** Prepares it afresh, as the vault may have changed. */
  function retry() {
    setPrepared({});
    setAttempt((before) => before + 1);
  }

  const start = useAction(async () => {
    const writeTo = copy && (await chooseCopyPlace(copy));
    if (!writeTo) return;
    void downloadCopy({ subject, copy, writeTo, onSaved: (vault) => onSaved(vault, copy), onStopped: retry });
  });

  return {
    /** Undefined while it is being prepared. */
    copy,
    download,
    failure: download?.is === 'failed' ? download.failure : failure,
    start: start.run,
    retry,
  };
}
