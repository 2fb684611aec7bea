import type { PreparedCopy } from '@sealpost/client';
import { countOf, formatList } from '@sealpost/conditions';
import { formatSize } from '@sealpost/contract';
import { Button, Column, describeFailure, Loading, Notice, ProgressBar, Text } from '@/components/kit';
import { FINISHED, KEEP_OPEN } from '@/services/copyPlace';
import type { CopyMaking } from './useCopyDownload';

const MOST_NAMED = 3;
const WHY = { uploading: 'still uploading', damaged: 'damaged on the server' };

function leftOutWords(leftOut: PreparedCopy['leftOut']): string {
  const named = leftOut.slice(0, MOST_NAMED).map(({ title, why }) => `“${title}” (${WHY[why]})`);
  const others = leftOut.length - named.length;
  return `It will not hold ${formatList(others > 0 ? [...named, countOf(others, 'other item')] : named)}.`;
}

/** How a copy stands, from being prepared to being saved. */
export function CopyProgress({ making: { copy, download, failure, retry } }: { making: CopyMaking }) {
  if (download?.is === 'running') {
    return (
      <Column gap="sm">
        <ProgressBar label="Downloading the copy" value={download.percent / 100} />
        <Text variant="small" colour="muted">
          {`${download.percent}% of ${formatSize(download.sizeBytes)}. ${KEEP_OPEN}`}
        </Text>
      </Column>
    );
  }
  if (download?.is === 'saved') {
    return (
      <Notice kind="success" title={FINISHED}>
        {`${download.where} To try it, unpack it and open Open.html.`}
      </Notice>
    );
  }
  if (failure) {
    return (
      <Notice kind="error" title="No copy was saved" action={{ label: 'Try again', onPress: retry }}>
        {describeFailure(failure)}
      </Notice>
    );
  }
  if (!copy) return <Loading label="Preparing the copy" />;
  return (
    <>
      <Text variant="label">{`${countOf(copy.itemCount, 'item')} in one ZIP file of ${formatSize(copy.sizeBytes)}`}</Text>
      {copy.leftOut.length > 0 && <Notice kind="warning">{leftOutWords(copy.leftOut)}</Notice>}
    </>
  );
}

export function CopyButton({
  making: { copy, download, failure, start },
  label,
}: {
  making: CopyMaking;
  label: string;
}) {
  if (download?.is === 'running')
    return <Button variant="secondary" label="Stop downloading" onPress={download.stop} />;
  return (
    <Button icon="download-outline" label={label} disabled={!copy || Boolean(failure)} onPress={start} />
  );
}
