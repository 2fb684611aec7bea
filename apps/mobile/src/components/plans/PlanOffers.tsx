import { planNames, formatSize, PLANS, type Plan } from '@sealpost/contract';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import {
  Button,
  Card,
  Column,
  confirm,
  Inline,
  Loading,
  Notice,
  StateChip,
  Text,
  toast,
  useAction,
  useTheme,
} from '@/components/kit';
import { Billing } from '@/contexts/billing';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';
import type { PlanOffer } from '@/services/billing';

const isSmaller = (plan: Plan, than: Plan) => PLANS.indexOf(plan) < PLANS.indexOf(than);

const allowance = ({ plan, limits }: PlanOffer) =>
  plan === 'free'
    ? `${limits.items} items and ${limits.people} people.`
    : `Items and people within fair use, ${limits.items.toLocaleString('en')} of each.`;

export function PlanOffers({ onChanged }: { onChanged: () => void }) {
  const { colours } = useTheme();
  const vault = useVault();
  const { account, server } = useContents((contents) => contents);
  const billingFor = useContext(Billing);
  const [billing] = useState(() => billingFor(account.id));

  const [offers, setOffers] = useState<PlanOffer[] | 'failed'>();
  const load = () => billing.getPlans().then(setOffers, () => setOffers('failed'));
  const loadAtFirst = useEffectEvent(load);
  useEffect(() => void loadAtFirst(), []);

  async function adopt(plan: Plan) {
    await vault.account.setPlan(plan);
    toast.success(`You’re on the ${planNames[plan]} plan.`);
    onChanged();
  }

  const [chosen, setChosen] = useState<Plan>();
  const choose = useAction(async (plan: Plan) => {
    setChosen(plan);
    const question = {
      title: `Move to ${planNames[plan]}?`,
      message:
        'Everything in your vault is kept and will still be sent. If it is more than this plan allows, you won’t be able to add to it.',
      confirmLabel: `Move to ${planNames[plan]}`,
    };
    if (isSmaller(plan, account.plan) && !(await confirm(question))) return;
    // A retry after the server was out of reach must not buy the plan twice.
    await adopt((await billing.currentEntitlement()) === plan ? plan : await billing.purchase(plan));
  });
  const restore = useAction(async () => {
    const plan = await billing.restore();
    if (!plan) toast.info('There is no purchase to restore on this device.');
    else if (isSmaller(account.plan, plan)) await adopt(plan);
    else toast.info('Your plan is up to date.');
  });

  if (!offers) return <Loading label="Loading plans" />;
  if (offers === 'failed')
    return (
      <Notice kind="error" action={{ label: 'Try again', onPress: load }}>
        The plans could not be loaded.
      </Notice>
    );
  const waiting = choose.busy || restore.busy;
  return (
    <Column>
      {!server.selfServePlans && (
        <Notice>
          On this server, paid plans are set by the person who runs it. Ask them to change yours.
        </Notice>
      )}
      {offers.map((offer) => {
        const { plan, limits, price } = offer;
        const current = plan === account.plan;
        return (
          <Card key={plan} style={current && { borderColor: colours.primary }}>
            <Column gap="xs">
              <Inline spread>
                <Text
                  level={3}
                  variant="section"
                >{`${planNames[plan]} · ${formatSize(limits.storageBytes)}`}</Text>
                {current && <StateChip tone="primary" icon="checkmark" label="Your plan" />}
              </Inline>
              <Text variant="small" colour="muted">
                {server.selfServePlans ? `${allowance(offer)} ${price}.` : allowance(offer)}
              </Text>
            </Column>
            {!current && server.selfServePlans && (
              <Button
                compact
                variant={isSmaller(plan, account.plan) ? 'secondary' : 'primary'}
                label={`Choose ${planNames[plan]}`}
                busy={choose.busy && chosen === plan}
                disabled={waiting}
                onPress={() => choose.run(plan)}
              />
            )}
          </Card>
        );
      })}
      {server.selfServePlans && (
        <Button
          variant="text"
          label="Restore purchases"
          busy={restore.busy}
          disabled={waiting}
          onPress={restore.run}
        />
      )}
    </Column>
  );
}
