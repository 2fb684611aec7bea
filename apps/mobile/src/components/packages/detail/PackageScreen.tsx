import { useContents } from '@/hooks/useContents';
import { Missing } from '../Missing';
import { PackageDetail } from './PackageDetail';

export function PackageScreen({ packageId }: { packageId: string }) {
  const planned = useContents(({ packagesById }) => packagesById.get(packageId));
  return planned ? <PackageDetail key={planned.id} planned={planned} /> : <Missing />;
}
