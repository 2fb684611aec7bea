import { plannerOf, progressWords, withAdditions, withPlanned, type PlannedPackage } from '@sealpost/client';
import type { Schedule } from '@sealpost/contract';
import { ChipGroup } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { Planner } from '../planner/Planner';
import { Shortage } from '../planner/Shortage';
import type { StepProps } from './step';

/** The planners of a plan, one at a time. */
export function PlannerStep({ plan, packages, change }: StepProps) {
  const people = useContents(({ peopleById }) => peopleById);
  const now = useNow();
  const shown = packages.find(({ part }) => part === plan.pickingPart) ?? packages[0];
  if (!shown) return null;

  const set = (contents: Pick<Schedule, 'itemIds' | 'ties'>) =>
    change((before) => withPlanned(before, shown.part, contents));
  const labelOf = (one: PlannedPackage) =>
    `${people.get(one.part)?.name} · ${progressWords(plannerOf(one, undefined, people, now)).replace(' written', '')}`;

  return (
    <>
      {packages.length > 1 && (
        <ChipGroup
          fill
          label="Whose planner"
          options={packages.map((one) => ({ value: one.part, label: labelOf(one) }))}
          value={shown.part}
          onChange={(pickingPart) => change((before) => ({ ...before, pickingPart }))}
        />
      )}
      <Planner
        key={shown.id}
        packageId={shown.id}
        schedule={shown}
        onAdd={(additions) => set(withAdditions(shown, additions))}
        onRemove={(itemId) => set({ ties: shown.ties, itemIds: shown.itemIds.filter((id) => id !== itemId) })}
      >
        <Shortage shown={packages} />
      </Planner>
    </>
  );
}
