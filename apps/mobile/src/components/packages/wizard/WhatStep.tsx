import { withItems, withPart, type PackagePlan } from '@sealpost/client';
import { isPlanner, lacksPlannedRepeat, repeats } from '@sealpost/contract';
import { useState } from 'react';
import { ItemPicker, placeInPackage } from '@/components/items';
import { SectionHeading } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { EmailFields } from '../fields/EmailFields';
import { ItemOrder } from '../fields/ItemOrder';
import { RepeatChoice } from '../fields/RepeatChoice';
import { NameField, NoteField } from '../fields/WordFields';
import { useTurns } from '../useTurns';
import { PlannerStep } from './PlannerStep';
import type { StepProps } from './step';

interface ItemList {
  /** Left out for the list that everyone gets. */
  part?: string;
  title: string;
  addLabel: string;
  writeLabel: string;
  place: string;
  itemIds: string[];
  onChange: (itemIds: string[]) => void;
}

function ItemLists({ plan, packages, change }: StepProps) {
  const people = useContents(({ peopleById }) => peopleById);
  const [picking, setPicking] = useState(false);
  const [only] = packages.length === 1 ? packages : [];
  const turns = useTurns(only);
  const nameOf = (part: string) => people.get(part)?.name;

  const common: ItemList = {
    title: only ? 'Inside' : 'For all of them',
    addLabel: only ? 'Add items' : 'Add items for everyone',
    writeLabel: only ? 'Write a letter' : 'Write a letter to everyone',
    place: only ? placeInPackage(only.id) : `${packages[0]?.id}.all`,
    itemIds: (only ?? plan).itemIds,
    onChange: (itemIds) => change((before) => withItems(before, itemIds)),
  };
  const own = (only ? [] : packages).map(({ id, part }): ItemList => ({
    part,
    title: `Only for ${nameOf(part)}`,
    addLabel: `Add items for ${nameOf(part)}`,
    writeLabel: `Write a letter to ${nameOf(part)}`,
    place: placeInPackage(id),
    itemIds: plan.parts[part]?.itemIds ?? [],
    onChange: (itemIds) => change((before) => withItems(before, itemIds, part)),
  }));
  const picked = own.find(({ part }) => part === plan.pickingPart) ?? common;

  return (
    <>
      {[common, ...own].map(({ part, ...list }) => (
        <ItemOrder
          key={part ?? ''}
          {...list}
          turns={turns}
          onAdd={() => {
            change((before) => ({ ...before, pickingPart: part }));
            setPicking(true);
          }}
        />
      ))}
      <ItemPicker
        visible={picking}
        title={picked.addLabel}
        selectedIds={picked.itemIds}
        onChange={picked.onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

export function WhatStep(props: StepProps) {
  const { plan, packages, change } = props;
  const people = useContents(({ peopleById }) => peopleById);
  const set = (changes: Partial<PackagePlan>) => change((before) => ({ ...before, ...changes }));
  const isOnlyOne = packages.length === 1;
  const isSettled = plan.template === 'birthdays' && isPlanner(plan);
  const offersChoice = packages.some(lacksPlannedRepeat) || (packages.some(repeats) && !isSettled);

  return (
    <>
      {!isPlanner(plan) && <ItemLists {...props} />}
      {offersChoice && (
        <RepeatChoice value={plan.repeatContents} onChange={(repeatContents) => set({ repeatContents })} />
      )}
      {isPlanner(plan) && <PlannerStep {...props} />}
      <SectionHeading title={isOnlyOne ? 'In your words' : 'In your words, to each of them'} />
      {packages.map(({ part, name }) => (
        <NameField
          key={part}
          label={isOnlyOne ? undefined : `Name of ${people.get(part)?.name}’s package`}
          name={name}
          onChange={(typed) => change((before) => withPart(before, part, { name: typed }))}
        />
      ))}
      <NoteField note={plan.note} onChange={(note) => set({ note })} />
      <EmailFields packages={packages} greeting={plan.greeting} specialDay={plan.specialDay} onChange={set} />
    </>
  );
}
