import { ItemScreen } from '@/components/items/ItemScreen';
import { VaultTab } from '@/components/items/VaultTab';
import { ListAndDetail } from '@/components/navigation/ListAndDetail';
import { useItems } from '@/hooks/useItems';

export default function VaultRoute() {
  const empty = useItems().items.length === 0;
  return (
    <ListAndDetail kind="item" empty={empty} detailOf={(id) => <ItemScreen itemId={id} />}>
      <VaultTab />
    </ListAndDetail>
  );
}
