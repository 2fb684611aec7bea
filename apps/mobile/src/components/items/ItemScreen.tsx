import { useItems, useUploadOf, useUploadStatus } from '@/hooks/useItems';
import { EditConflict } from './EditConflict';
import { ItemDetail } from './ItemDetail';
import { MissingItem } from './MissingItem';

export function ItemScreen({ itemId }: { itemId: string }) {
  const item = useItems().itemsById.get(itemId);
  const queued = useUploadOf(itemId);
  const status = useUploadStatus(queued);
  const edit = queued?.upload.edit && queued;
  if (edit && (status === 'conflict' || !item))
    return <EditConflict key={edit.id} edit={edit} other={item} />;
  return item ? <ItemDetail item={item} queued={queued} /> : <MissingItem />;
}
