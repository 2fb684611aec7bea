import { savePackageEdit, withAdditions, type Package } from '@sealpost/client';
import { conditionsIn } from '@sealpost/conditions';
import { isLive } from '@sealpost/contract';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { ConditionSummary } from '@/components/conditions';
import { Button, confirm, Notice, Screen, toast, useAction } from '@/components/kit';
import { useWaitingAdditions } from '@/hooks/useAdditions';
import { useItems } from '@/hooks/useItems';
import { useVault } from '@/hooks/useVault';
import { addToPackage, dropAdditions } from '@/store/additions';
import { asking } from '@/store/prompts';
import { Mismatch } from '../detail/Mismatch';
import { RefusedAdditions } from '../detail/RefusedAdditions';
import { Planner } from './Planner';
import { Shortage } from './Shortage';

/** The planner of a saved package. Each change is saved as it is made. */
export function PlannerScreen({ planned }: { planned: Package }) {
  const vault = useVault();
  const { itemsById } = useItems();
  const { id, state, conditionTree, recipientIds } = planned;
  const waiting = useWaitingAdditions(id);
  const schedule = useMemo(() => ({ ...planned, ...withAdditions(planned, waiting) }), [planned, waiting]);

  const remove = useAction(async (itemId: string) => {
    if (!planned.itemIds.includes(itemId)) return dropAdditions(id, [itemId]);
    if (isLive(state) && planned.itemIds.length === 1) {
      return toast.error('An activated package can’t be empty. Add something else before you take this out.');
    }
    const agreed = await confirm({
      title: `Take “${itemsById.get(itemId)?.title}” out?`,
      message: 'This planner will not send it. It stays in your vault.',
      confirmLabel: 'Take it out',
    });
    if (!agreed) return;
    dropAdditions(id, [itemId]);
    const itemIds = planned.itemIds.filter((other) => other !== itemId);
    await savePackageEdit(asking(vault), planned, { itemIds });
  });

  return (
    <Screen
      title={planned.name}
      back
      footer={
        state === 'draft' && (
          <Button
            icon="lock-closed-outline"
            label="Review and activate"
            onPress={() => router.push({ pathname: '/package/review', params: { ids: id } })}
          />
        )
      }
    >
      <Planner
        packageId={id}
        schedule={schedule}
        saved={planned}
        waitingIds={waiting.map(({ itemId }) => itemId)}
        onAdd={(additions) => addToPackage(id, additions)}
        onRemove={(itemId) => void remove.run(itemId)}
      >
        {state === 'draft' && (
          <Notice kind="warning" title="Nothing goes until you activate">
            You can activate with one day written, and write the rest afterwards.
          </Notice>
        )}
        {state === 'paused' && (
          <Notice
            kind="warning"
            icon="pause-circle"
            action={{ label: 'Open the package', onPress: () => router.dismissTo(`/package/${id}`) }}
          >
            It is paused. What is planned for a day inside the pause is not sent, then or later.
          </Notice>
        )}
        <Mismatch planned={planned} />
        <RefusedAdditions packageId={id} />
        <Shortage shown={[schedule]} />
        {isLive(state) && conditionsIn(conditionTree).length > 1 && (
          <ConditionSummary plain tree={conditionTree} recipientIds={recipientIds} saved={planned} />
        )}
      </Planner>
    </Screen>
  );
}
