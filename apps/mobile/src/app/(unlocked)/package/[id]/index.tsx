import { PackageDetail } from '@/components/packages/detail/PackageDetail';
import { Missing } from '@/components/packages/Missing';
import { useRoutePackage } from '@/hooks/useRoutePackage';

export default function PackageRoute() {
  const planned = useRoutePackage();
  return planned ? <PackageDetail key={planned.id} planned={planned} /> : <Missing />;
}
