import { useLocalSearchParams } from 'expo-router';
import { SavedReview } from '@/components/packages/review/SavedReview';

export default function ReviewRoute() {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return <SavedReview ids={ids.split(',')} />;
}
