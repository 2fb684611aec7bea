import { useLocalSearchParams } from 'expo-router';
import { ItemScreen } from '@/components/items/ItemScreen';
import { VaultTab } from '@/components/items/VaultTab';
import { EditMessage, NewMessage } from '@/components/items/letters/LetterRoutes';
import { ListAndDetail } from '@/components/navigation/ListAndDetail';
import { useItems } from '@/hooks/useItems';

export function VaultRoute() {
  const empty = useItems().items.length === 0;
  return (
    <ListAndDetail kind="item" empty={empty} detailOf={(id) => <ItemScreen itemId={id} />}>
      <VaultTab />
    </ListAndDetail>
  );
}

export function NewMessageRoute() {
  const { place } = useLocalSearchParams<{ place?: string }>();
  return <NewMessage key={place} place={place} />;
}

export function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen key={id} itemId={id} />;
}

export function EditMessageRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMessage key={id} itemId={id} />;
}
