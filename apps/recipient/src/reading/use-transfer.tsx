import { formatSize } from '@sealpost/contract/links';
import type { Transfer } from '@sealpost/saving';
import { SealingError } from '@sealpost/sealing';
import { useState } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { messageOf } from '../parts/wording';
import type { Savable } from './shown-item';

/** A task that reads a file, with the `status` to draw while it runs or after it fails. */
export function useTransfer<Result>(file: Omit<Savable, 'save'>, failed: string) {
  const task = useTask<Result>();
  const [percent, setPercent] = useState(0);

  const run = (work: (transfer: Transfer) => Promise<Result>) =>
    task.run((signal) => {
      setPercent(0);
      return work({
        signal,
        onProgress: (bytes) => setPercent(Math.floor((100 * bytes) / (file.sizeBytes || 1))),
      });
    });

  const status = task.busy ? (
    <div class="progress">
      <progress max={100} value={percent} aria-label={`Opening ${file.fileName}`} />
      <span class="muted">
        {percent}% of {formatSize(file.sizeBytes)}. Keep this page open.
      </span>
      <Button look="quiet" onPress={task.stop}>
        Stop
      </Button>
    </div>
  ) : (
    task.error !== undefined && (
      <Notice tone="error">
        {failed}{' '}
        {task.error instanceof SealingError ? 'It arrived damaged. Please try again.' : messageOf(task.error)}
      </Notice>
    )
  );

  return { ...task, run, status };
}
