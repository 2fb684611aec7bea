import { newPlan, packagePlanSchema, planOfCopy, type PackagePlan } from '@sealpost/client';
import { newId } from '@sealpost/sealing';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useDrafts } from '@/store/drafts';
import { useDraft } from './useDraft';
import { useVault } from './useVault';

const PREFIX = 'package-plan:';

type PlanParams = { planId?: string; recipientId?: string; itemId?: string; copyOf?: string };

/** A new plan gets its id now, because changing the address later draws every navigator again. */
export const openPlan = (params: PlanParams = {}) =>
  router.push({ pathname: '/package/new', params: { planId: newId(), ...params } });

export const discardPlan = (planId: string) => useDrafts.setState({ [PREFIX + planId]: undefined });

const isWorthKeeping = ({ recipientIds, itemIds, note }: PackagePlan) =>
  recipientIds.length > 0 || itemIds.length > 0 || note !== '';

export function useUnfinishedPlans() {
  // The list of packages stays mounted under the wizard, and must not slow each key typed there.
  const drafts = useDeferredValue(useDrafts());
  return useMemo(
    () =>
      Object.entries(drafts).flatMap(([key, draft]) => {
        const plan = key.startsWith(PREFIX) ? packagePlanSchema.safeParse(draft).data : undefined;
        return plan && isWorthKeeping(plan) ? [{ planId: key.slice(PREFIX.length), plan }] : [];
      }),
    [drafts],
  );
}

/** The plan that this screen's address names. Each has its own id, so starting another never overwrites one. */
export function usePackagePlan() {
  const vault = useVault();
  const params = useLocalSearchParams<PlanParams>();
  const [{ planId, start }] = useState(() => {
    const { packagesById, peopleById } = vault.contents;
    const original = params.copyOf ? packagesById.get(params.copyOf) : undefined;
    return {
      planId: params.planId ?? newId(),
      start: original
        ? planOfCopy(original, peopleById)
        : newPlan(params.recipientId ? [params.recipientId] : [], params.itemId ? [params.itemId] : []),
    };
  });
  const { draft: plan, setDraft, discard } = useDraft(PREFIX + planId, packagePlanSchema, start);

  function change(edit: (plan: PackagePlan) => PackagePlan) {
    setDraft(edit);
    // Unlocking and reloading both come back to the same address.
    if (params.planId === undefined) router.setParams({ planId });
  }

  return { plan, change, discard, leave: () => isWorthKeeping(plan) || discard() };
}
