import { EditMessage } from '@/components/items/MessageEditor';
import { MissingItem } from '@/components/items/MissingItem';
import { useRoutedItem } from '@/hooks/useItems';

export default function EditMessageRoute() {
  const item = useRoutedItem();
  return item?.type === 'message' ? <EditMessage key={item.id} item={item} /> : <MissingItem />;
}
