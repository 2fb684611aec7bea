import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import type { Savable } from './shown-item';
import { useTransfer } from './use-transfer';

export function SaveButton({ item }: { item: Savable & { title: string } }) {
  const saving = useTransfer<{ where: string | void }>(item, 'This was not saved.');
  return (
    <>
      <Button
        look="quiet"
        icon="save"
        label={`Save ${item.title}`}
        onPress={() => saving.run((transfer) => item.save(transfer).then((where) => ({ where })))}
      >
        Save
      </Button>
      {saving.status}
      {saving.result && (
        <Notice tone="success">
          {saving.result.where || (
            <>
              Look for “<bdi>{item.fileName}</bdi>” in your downloads.
            </>
          )}
        </Notice>
      )}
    </>
  );
}
