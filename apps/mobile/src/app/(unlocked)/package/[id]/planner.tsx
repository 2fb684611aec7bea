import { isPlanner } from '@sealpost/contract';
import { Redirect } from 'expo-router';
import { Missing } from '@/components/packages/Missing';
import { PlannerScreen } from '@/components/packages/planner/PlannerScreen';
import { useRoutePackage } from '@/hooks/useRoutePackage';

export default function PlannerRoute() {
  const planned = useRoutePackage();
  if (!planned) return <Missing />;
  if (!isPlanner(planned)) return <Redirect href={`/package/${planned.id}`} />;
  return <PlannerScreen key={planned.id} planned={planned} />;
}
