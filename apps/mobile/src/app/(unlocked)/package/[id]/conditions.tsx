import { useLocalSearchParams } from 'expo-router';
import { ConditionsScreen } from '@/components/conditions/ConditionsScreen';

export default function PackageConditions() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConditionsScreen key={id} packageId={id} />;
}
