import type { DeliveredItem } from '@sealpost/client/recipient';
import { save, type Outgoing, type Transfer } from '@sealpost/saving';
import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import { useTransfer } from './use-transfer';

interface SaveButtonProps {
  file: Outgoing & Pick<DeliveredItem, 'confirmReceipt'>;
  /** Without one, this is the page's main button, which saves everything. */
  title?: string;
}

export function SaveButton({ file, title }: SaveButtonProps) {
  const saving = useTransfer<boolean>(file, 'This was not saved.');

  async function saveAndConfirm(transfer: Transfer) {
    await save(file, transfer);
    void file.confirmReceipt();
    return true;
  }

  return (
    <>
      <Button
        look={title ? 'plain' : 'primary'}
        icon="save"
        label={title && `Save ${title}`}
        onPress={() => saving.run(saveAndConfirm)}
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
