import { useLocalSearchParams } from 'expo-router';
import { NewMessage } from '@/components/items/letters/LetterRoutes';

export default function NewMessageRoute() {
  const { place } = useLocalSearchParams<{ place?: string }>();
  return <NewMessage key={place} place={place} />;
}
