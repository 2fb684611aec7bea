import { ListAndDetail } from '@/components/navigation/ListAndDetail';
import { PackageScreen } from '@/components/packages/detail/PackageScreen';
import { PackageList } from '@/components/packages/list/PackageList';
import { useContents } from '@/hooks/useContents';

export default function PackagesRoute() {
  const empty = useContents(({ packages }) => packages.length === 0);
  return (
    <ListAndDetail kind="package" empty={empty} detailOf={(id) => <PackageScreen packageId={id} />}>
      <PackageList />
    </ListAndDetail>
  );
}
