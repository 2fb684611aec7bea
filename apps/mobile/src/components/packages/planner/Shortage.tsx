import { shortageOfItems, type Package } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { PLAN_LIMITS, planNames, type Schedule } from '@sealpost/contract';
import { Notice, showPlans } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useItems } from '@/hooks/useItems';
import { useNow } from '@/hooks/useNow';

/** Warns, while there is time to act, that the vault would fill before every planner does. `shown` are being edited. */
export function Shortage({ shown }: { shown: (Schedule & { id: string })[] }) {
  const { packages, packagesById, peopleById, account } = useContents((all) => all);
  const { items } = useItems();
  const others = packages.filter(({ id }: Package) => !shown.some((one) => one.id === id));
  const shortage = shortageOfItems(
    [...shown, ...others].map((schedule) => ({ schedule, saved: packagesById.get(schedule.id) })),
    { plan: account.plan, itemCount: items.length, people: peopleById },
    useNow(),
  );
  if (!shortage) return null;
  const canGrow = PLAN_LIMITS[account.plan].items < PLAN_LIMITS.professional.items;
  return (
    <Notice
      kind="warning"
      title="Your vault will fill up first"
      action={canGrow ? { label: 'See plans', onPress: showPlans } : undefined}
    >
      Your planners have {countOf(shortage.needed, 'day')} still to fill, and the {planNames[account.plan]}{' '}
      plan has room for {countOf(shortage.room, 'more item')}.
    </Notice>
  );
}
