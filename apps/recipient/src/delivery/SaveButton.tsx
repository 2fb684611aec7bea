import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import type { Outgoing } from '../saving/outgoing';
import { save } from '../saving/save';
import { useTransfer } from './use-transfer';

/** Without a `title`, this is the page's main button, which saves everything. */
export function SaveButton({ file, title }: { file: Outgoing; title?: string }) {
  const saving = useTransfer<boolean>(file, 'This was not saved.');
  return (
    <>
      <Button
        look={title ? 'plain' : 'primary'}
        icon="save"
        label={title && `Save ${title}`}
        busy={saving.busy}
        onPress={() => saving.run((transfer) => save(file, transfer).then(() => true))}
      >
        {title ? 'Save' : 'Save everything'}
      </Button>
      {saving.status}
      {saving.result && (
        <Notice tone="success">
          Look for <bdi>{file.fileName}</bdi> in your downloads.
        </Notice>
      )}
    </>
  );
}
