import { ItemDetail } from '@/components/items/ItemDetail';
import { MissingItem } from '@/components/items/MissingItem';
import { useRoutedItem } from '@/hooks/useItems';

export default function ItemRoute() {
  const item = useRoutedItem();
  return item ? <ItemDetail key={item.id} item={item} /> : <MissingItem />;
}
