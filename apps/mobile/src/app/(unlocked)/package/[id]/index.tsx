import { useLocalSearchParams } from 'expo-router';
import { PackageScreen } from '@/components/packages/detail/PackageScreen';

export default function PackageRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PackageScreen packageId={id} />;
}
