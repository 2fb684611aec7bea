import { useLocalSearchParams } from 'expo-router';
import { EditMessage } from '@/components/items/letters/LetterRoutes';

export default function EditMessageRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMessage key={id} itemId={id} />;
}
