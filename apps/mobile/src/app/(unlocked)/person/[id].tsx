import { useLocalSearchParams } from 'expo-router';
import { PersonScreen } from '@/components/people/PersonScreen';

export default function PersonRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen personId={id} />;
}
