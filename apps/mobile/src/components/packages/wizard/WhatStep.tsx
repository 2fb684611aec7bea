import { withItems, withPart, type PackagePlan } from '@sealpost/client';
import { repeats } from '@sealpost/contract';
import { useState } from 'react';
import { ItemPicker } from '@/components/items';
import { SectionHeading } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { ItemOrder } from '../fields/ItemOrder';
import { RepeatChoice } from '../fields/RepeatChoice';
import { NameField, NoteFields } from '../fields/WordFields';
import type { StepProps } from './step';

interface ItemList {
  /** Left out for the list that everyone gets. */
  part?: string;
  title: string;
  addLabel: string;
  itemIds: string[];
  onChange: (itemIds: string[]) => void;
}

export function WhatStep({ plan, packages, change }: StepProps) {
  const people = useContents(({ peopleById }) => peopleById);
  const [picking, setPicking] = useState(false);
  const set = (changes: Partial<PackagePlan>) => change((before) => ({ ...before, ...changes }));
  const [only] = packages.length === 1 ? packages : [];
  const nameOf = (part: string) => people.get(part)?.name;

  const common: ItemList = {
    title: only ? 'Inside' : 'For all of them',
    addLabel: only ? 'Add items' : 'Add items for everyone',
    itemIds: (only ?? plan).itemIds,
    onChange: (itemIds) => change((before) => withItems(before, itemIds)),
  };
  const own = (only ? [] : packages).map(({ part }): ItemList => ({
    part,
    title: `Only for ${nameOf(part)}`,
    addLabel: `Add items for ${nameOf(part)}`,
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
          onAdd={() => {
            set({ pickingPart: part });
            setPicking(true);
          }}
        />
      ))}
      {packages.some(repeats) && (
        <RepeatChoice value={plan.repeatContents} onChange={(repeatContents) => set({ repeatContents })} />
      )}
      <SectionHeading title={only ? 'In your words' : 'In your words, to each of them'} />
      {packages.map(({ part, name }) => (
        <NameField
          key={part}
          label={only ? undefined : `Name of ${nameOf(part)}’s package`}
          name={name}
          onChange={(typed) => change((before) => withPart(before, part, { name: typed }))}
        />
      ))}
      <NoteFields note={plan.note} greeting={plan.greeting} onChange={set} />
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
