import { namesOf, peopleWith, TEMPLATES } from '@sealpost/client';
import { Card, confirm, IconButton, Row } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { discardPlan, openPlan, useUnfinishedPlans } from '@/hooks/usePackagePlan';

async function askToDiscard(planId: string) {
  const agreed = await confirm({
    title: 'Discard this unfinished package?',
    message: 'The people and items that you added stay in your vault.',
    confirmLabel: 'Discard',
    danger: true,
  });
  if (agreed) discardPlan(planId);
}

/** Packages that were begun on this device and left before they were saved. */
export function UnfinishedPlans() {
  const plans = useUnfinishedPlans();
  const people = useContents(({ peopleById }) => peopleById);
  if (plans.length === 0) return null;
  return (
    <Card rows>
      {plans.map(({ planId, plan }) => {
        const names = namesOf(peopleWith(plan.recipientIds, people));
        const kind = plan.source ? 'A copy' : TEMPLATES[plan.template].title;
        return (
          <Row
            key={planId}
            icon="create-outline"
            tone="warning"
            title="Carry on where you left off"
            subtitle={names ? `${kind}, for ${names}` : kind}
            onPress={() => openPlan({ planId })}
            action={
              <IconButton
                icon="trash-outline"
                colour="muted"
                label="Discard unfinished package"
                onPress={() => void askToDiscard(planId)}
              />
            }
          />
        );
      })}
    </Card>
  );
}
