import { PackageEditor } from '@/components/packages/detail/PackageEditor';
import { Missing } from '@/components/packages/Missing';
import { useRoutePackage } from '@/hooks/useRoutePackage';

export default function EditPackageRoute() {
  const planned = useRoutePackage();
  return planned ? <PackageEditor key={planned.id} planned={planned} /> : <Missing />;
}
