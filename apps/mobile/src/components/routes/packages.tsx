import { isPlanner } from '@sealpost/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { ConditionsScreen } from '@/components/conditions/ConditionsScreen';
import { ListAndDetail } from '@/components/navigation/ListAndDetail';
import { Missing } from '@/components/packages/Missing';
import { PackageEditor } from '@/components/packages/detail/PackageEditor';
import { PackageScreen } from '@/components/packages/detail/PackageScreen';
import { PackageList } from '@/components/packages/list/PackageList';
import { PlannerScreen } from '@/components/packages/planner/PlannerScreen';
import { SavedReview } from '@/components/packages/review/SavedReview';
import { useContents } from '@/hooks/useContents';
import { useRoutePackage } from '@/hooks/useRoutePackage';

export function PackagesRoute() {
  const empty = useContents(({ packages }) => packages.length === 0);
  return (
    <ListAndDetail kind="package" empty={empty} detailOf={(id) => <PackageScreen packageId={id} />}>
      <PackageList />
    </ListAndDetail>
  );
}

export function PackageRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PackageScreen packageId={id} />;
}

export function EditPackageRoute() {
  const planned = useRoutePackage();
  return planned ? <PackageEditor key={planned.id} planned={planned} /> : <Missing />;
}

export function ConditionsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConditionsScreen key={id} packageId={id} />;
}

export function PlannerRoute() {
  const planned = useRoutePackage();
  if (!planned) return <Missing />;
  if (!isPlanner(planned)) return <Redirect href={`/package/${planned.id}`} />;
  return <PlannerScreen key={planned.id} planned={planned} />;
}

export function ReviewRoute() {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return <SavedReview ids={ids.split(',')} />;
}
