import { SENT_CARRIES_ON, type Package } from '@sealpost/client';
import { canMove, isLive, isPlanner } from '@sealpost/contract';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { ConditionStandings, ConditionSummary } from '@/components/conditions';
import { DeliveryHistory } from '@/components/deliveries/DeliveryHistory';
import { Column, Notice, Screen, SectionHeading } from '@/components/kit';
import { PackageVerification } from '@/components/verification/PackageVerification';
import { useHasUnsavedConditions } from '@/hooks/useConditionEdit';
import { KeyCards } from '../cards/KeyCards';
import { hasRunOut } from '../outlook';
import { PlannerCard } from '../planner/PlannerCard';
import { Preview } from '../review/Preview';
import { Mismatch } from './Mismatch';
import { Approval, MainMoves, MoreMoves } from './Moves';
import { PackageContents } from './PackageContents';
import { Recipients } from './Recipients';
import { RefusedAdditions } from './RefusedAdditions';
import { Standing } from './Standing';
import { PackageEvents } from '@/components/events/PackageEvents';
import { WillItArrive } from '../WillItArrive';

export function PackageDetail({ planned }: { planned: Package }) {
  const { id, state, conditionTree, recipientIds } = planned;
  const conditions = { tree: conditionTree, recipientIds, saved: planned };
  // What lies below the fold is drawn a moment later, so that the page opens at once.
  const isOpen = useDeferredValue(true, false);
  const hasUnsavedConditions = useHasUnsavedConditions(planned);
  const edit = (label: string, page: 'edit' | 'conditions') =>
    canMove(state, 'edit')
      ? { label: 'Edit', 'aria-label': label, onPress: () => router.push(`/package/${id}/${page}`) }
      : undefined;

  return (
    <Screen
      title="Package"
      back
      actions={<MoreMoves planned={planned} />}
      footer={<MainMoves planned={planned} />}
    >
      <Standing planned={planned} />
      {state === 'paused' && (
        <Notice kind="warning" icon="pause-circle">
          While it is paused nothing new is sent, not even after your death.
          {planned.occurrence > 0 && ` ${SENT_CARRIES_ON}`}
        </Notice>
      )}
      {isPlanner(planned) && <PlannerCard planned={planned} />}
      {hasRunOut(planned) && !isPlanner(planned) && (
        <Notice
          kind="warning"
          action={{ label: 'Add items', onPress: () => router.push(`/package/${id}/edit`) }}
        >
          Everything inside has been sent. Add something, or the next send is skipped.
        </Notice>
      )}
      {hasUnsavedConditions && canMove(state, 'edit') && (
        <Notice
          kind="warning"
          title="You left changes unsaved"
          action={{ label: 'Carry on with them', onPress: () => router.push(`/package/${id}/conditions`) }}
        >
          Until you save them, the conditions below still stand.
        </Notice>
      )}
      <PackageEvents planned={planned} />
      <Mismatch planned={planned} />
      <RefusedAdditions packageId={id} />
      <Approval planned={planned} />

      <Column>
        <SectionHeading title="When" action={edit('Edit conditions', 'conditions')} />
        <ConditionSummary {...conditions} />
        {isLive(state) && <ConditionStandings {...conditions} />}
      </Column>

      {isOpen && (
        <>
          <PackageVerification shown={planned} />
          <WillItArrive planned={planned} />

          <Column>
            <SectionHeading title="To" action={edit('Edit recipients', 'edit')} />
            <Recipients planned={planned} />
          </Column>

          <Column>
            <SectionHeading title="Inside" action={edit('Edit contents', 'edit')} />
            <PackageContents planned={planned} />
          </Column>

          {planned.keyCards && (
            <Column>
              <SectionHeading
                title={planned.occurrence > 0 ? 'Key cards, for each new link' : 'Opens only with a key card'}
              />
              <KeyCards recipientIds={recipientIds} />
            </Column>
          )}
          {canMove(state, 'edit') && <Preview packages={[planned]} save={async () => [planned]} />}
          {state !== 'draft' && <DeliveryHistory packageId={id} />}
        </>
      )}
    </Screen>
  );
}
