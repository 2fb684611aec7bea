import { vaultCopyStanding } from '@sealpost/client';
import { useState } from 'react';
import { Row } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { copyStandingLine } from '@/services/moveWords';
import { useCopyDownloads } from '@/store/copyDownloads';
import { DownloadSheet } from './DownloadSheet';

export function DownloadRow({ title = 'Download everything' }: { title?: string }) {
  const [isOpen, setOpen] = useState(false);
  const reader = useReader();
  const standing = useContents(vaultCopyStanding);
  const download = useCopyDownloads(({ vault }) => vault);
  const hasFailed = download?.is === 'failed';

  function subtitle() {
    if (download?.is === 'running') return `Downloading: ${download.percent}%`;
    if (hasFailed) return 'The download failed, and no copy was saved.';
    return standing.is === 'missing'
      ? 'An encrypted copy that opens with no server.'
      : copyStandingLine(standing, reader);
  }

  return (
    <>
      <Row
        icon="archive-outline"
        tone={hasFailed || standing.is === 'outdated' ? 'warning' : undefined}
        title={title}
        subtitle={subtitle()}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DownloadSheet onClose={() => setOpen(false)} />}
    </>
  );
}
