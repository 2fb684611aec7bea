import { save, type Outgoing } from '@sealpost/saving';
import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import { useTransfer } from './use-transfer';

interface SaveButtonProps {
  file: Outgoing;
  /** Without one, this is the page's main button, which saves everything. */
  title?: string;
}

export function SaveButton({ file, title }: SaveButtonProps) {
  const saving = useTransfer<boolean>(file, 'This was not saved.');

  return (
    <>
      <Button
        look={title ? 'plain' : 'primary'}
        icon="save"
        label={title && `Save ${title}`}
        onPress={() => saving.run((transfer) => save(file, transfer).then(() => true))}
      >
        {title ? 'Save' : 'Save everything'}
      </Button>
      {saving.status}
      {saving.result && (
        <Notice tone="success">
          Look for “<bdi>{file.fileName}</bdi>” in your downloads.
        </Notice>
      )}
    </>
  );
}
