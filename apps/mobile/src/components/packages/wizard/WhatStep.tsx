import { repeats, withPart, type PackagePlan } from '@sealpost/client';
import { SectionHeading } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { ItemOrder } from '../fields/ItemOrder';
import { RepeatChoice } from '../fields/RepeatChoice';
import { NameField, NoteFields } from '../fields/WordFields';
import type { StepProps } from './step';

export function WhatStep({ plan, packages, change }: StepProps) {
  const people = useContents(({ peopleById }) => peopleById);
  const set = (changes: Partial<PackagePlan>) => change((before) => ({ ...before, ...changes }));
  const [only] = packages.length === 1 ? packages : [];
  const nameOf = (part: string) => people.get(part)?.name;

  return (
    <>
      {only ? (
        <ItemOrder
          title="Inside"
          itemIds={only.itemIds}
          onChange={(itemIds) =>
            change((before) => ({ ...withPart(before, only.part, { itemIds: [] }), itemIds }))
          }
        />
      ) : (
        <>
          <ItemOrder
            title="For all of them"
            addLabel="Add items for everyone"
            itemIds={plan.itemIds}
            onChange={(itemIds) => set({ itemIds })}
          />
          {packages.map(({ part }) => (
            <ItemOrder
              key={part}
              title={`Only for ${nameOf(part)}`}
              addLabel={`Add items for ${nameOf(part)}`}
              itemIds={plan.parts[part]?.itemIds ?? []}
              onChange={(itemIds) => change((before) => withPart(before, part, { itemIds }))}
            />
          ))}
        </>
      )}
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
    </>
  );
}
