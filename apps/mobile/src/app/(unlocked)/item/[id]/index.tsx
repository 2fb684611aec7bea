import { useLocalSearchParams } from 'expo-router';
import { ItemScreen } from '@/components/items/ItemScreen';

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen key={id} itemId={id} />;
}
