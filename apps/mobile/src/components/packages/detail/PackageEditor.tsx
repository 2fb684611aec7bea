import { savePackageEdit, packageDraftSchema, keyCardsFor, peopleWith, type Package } from '@sealpost/client';
import { canMove, isLive, isPlanner, repeats } from '@sealpost/contract';
import { useState } from 'react';
import * as z from 'zod';
import { ItemPicker, placeInPackage } from '@/components/items';
import {
  Avatar,
  Button,
  Column,
  Notice,
  Row,
  Screen,
  SectionHeading,
  Sheet,
  toast,
  useAction,
  useBackTo,
  useDraft,
  useLeaveGuard,
  useObjection,
} from '@/components/kit';
import { PersonPicker } from '@/components/people/PersonPicker';
import { useConditionContextFor } from '@/hooks/useConditionContext';
import { useContents } from '@/hooks/useContents';
import { useItems } from '@/hooks/useItems';
import { useVault } from '@/hooks/useVault';
import { asking } from '@/store/prompts';
import { EmailFields } from '../fields/EmailFields';
import { ItemOrder } from '../fields/ItemOrder';
import { OpeningChoice } from '../fields/OpeningChoice';
import { RepeatChoice } from '../fields/RepeatChoice';
import { firstErrorIn, NameField, NoteField } from '../fields/WordFields';
import { LongCard } from '../LongCard';
import { addressLine } from '../recipientLines';
import { findingsOf } from '../review/findings';
import { Sealing } from '../review/Sealing';
import { useTurns } from '../useTurns';

// The texts are plain strings here, because a draft must keep one that is not yet valid.
const fieldsSchema = packageDraftSchema
  .omit({ conditionTree: true })
  .extend({ name: z.string(), note: z.string(), greeting: z.string(), specialDay: z.string().optional() });
const editSchema = z.object({ base: fieldsSchema, changes: fieldsSchema.partial() });
type Fields = z.infer<typeof fieldsSchema>;

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Everything about a package but its conditions. */
export function PackageEditor({ planned }: { planned: Package }) {
  const vault = useVault();
  const contents = useContents((all) => all);
  const { itemsById } = useItems();
  const current = fieldsSchema.parse({ specialDay: '', ...planned });
  const { draft, setDraft, discard } = useDraft(`package-edit:${planned.id}`, editSchema, {
    base: current,
    changes: {},
  });
  const [choosing, setChoosing] = useState(false);
  const [picking, setPicking] = useState(false);
  const [share, setShare] = useState<number>();

  const typed = { ...current, ...draft.changes };
  const recipients = peopleWith(typed.recipientIds, contents.peopleById);
  const fields: Fields = {
    ...typed,
    itemIds: typed.itemIds.filter((id) => itemsById.has(id)),
    recipientIds: recipients.map(({ id }) => id),
  };
  const unsaved = !same(fields, current);
  const changedElsewhere = unsaved && !same(draft.base, current);
  const set = (changes: Partial<Fields>) =>
    setDraft((before) => ({
      base: unsaved ? before.base : current,
      changes: { ...before.changes, ...changes },
    }));

  const live = isLive(planned.state);
  const context = useConditionContextFor()(fields.recipientIds, planned, fields);
  const findings = live ? findingsOf({ ...planned, ...fields }, contents, context, planned) : [];
  const turns = useTurns({ ...planned, ...fields }, planned);
  const allowLeaving = useLeaveGuard(unsaved, discard);
  const goBack = useBackTo(`/package/${planned.id}`);
  const objects = useObjection(
    firstErrorIn(fields) ??
      findings.find(({ kind }) => kind === 'error')?.message ??
      (changedElsewhere ? 'It was changed elsewhere. Choose which version to keep first.' : undefined),
  );

  const save = useAction(async () => {
    if (objects()) return;
    const saved = await savePackageEdit(asking(vault), planned, fields, setShare).finally(() =>
      setShare(undefined),
    );
    if (!saved) return;
    discard();
    allowLeaving();
    goBack();
    toast.success('Saved.');
  });
  if (share !== undefined) return <Sealing share={share} />;

  return (
    <Screen
      title="Edit package"
      back={goBack}
      footer={
        <Button
          label="Save"
          busy={save.busy}
          disabled={!canMove(planned.state, 'edit')}
          onPress={() => void save.run()}
        />
      }
    >
      {!canMove(planned.state, 'edit') && (
        <Notice kind="warning">This package is finished, so it can no longer be changed.</Notice>
      )}
      {changedElsewhere && !save.busy && (
        <>
          <Notice
            kind="warning"
            title="This package was changed elsewhere"
            action={{
              label: 'Drop my changes and show it',
              onPress: () => setDraft({ base: current, changes: {} }),
            }}
          >
            That happened after you began the changes below.
          </Notice>
          <Button
            variant="secondary"
            compact
            label="Keep my changes"
            onPress={() => setDraft({ ...draft, base: current })}
          />
        </>
      )}
      {planned.occurrence > 0 && (
        <Notice>Changes count from the next send. Links already sent stay as they were.</Notice>
      )}
      <NameField name={fields.name} onChange={(name) => set({ name })} />

      <Column>
        <SectionHeading title="To" />
        <LongCard
          entries={recipients}
          renderRow={(person) => (
            <Row
              key={person.id}
              leading={<Avatar name={person.name} />}
              title={person.name}
              subtitle={addressLine(person, contents.peopleById)}
            />
          )}
        >
          <Row icon="people-outline" title="Choose people" onPress={() => setChoosing(true)} />
        </LongCard>
      </Column>
      {findings.map(({ kind, message }, index) => (
        <Notice key={index} kind={kind}>
          {message}
        </Notice>
      ))}
      {!isPlanner(fields) && (
        <ItemOrder
          title="Inside"
          place={placeInPackage(planned.id)}
          turns={turns}
          itemIds={fields.itemIds}
          onChange={(itemIds) => set({ itemIds })}
          onAdd={() => setPicking(true)}
        />
      )}
      {(repeats(planned) || isPlanner(planned)) && (
        <RepeatChoice value={fields.repeatContents} onChange={(repeatContents) => set({ repeatContents })} />
      )}
      <NoteField note={fields.note} onChange={(note) => set({ note })} />
      <EmailFields
        packages={[{ ...planned, ...fields }]}
        greeting={fields.greeting}
        specialDay={fields.specialDay}
        onChange={set}
      />
      <OpeningChoice
        packages={[{ ...planned, ...fields }]}
        keyCards={live ? fields.keyCards : keyCardsFor([fields], contents)}
        onChange={set}
      />

      <ItemPicker
        visible={picking}
        selectedIds={fields.itemIds}
        onChange={(itemIds) => set({ itemIds })}
        onClose={() => setPicking(false)}
      />
      <Sheet
        title="Who is it for?"
        visible={choosing}
        onClose={() => setChoosing(false)}
        footer={<Button label="Done" onPress={() => setChoosing(false)} />}
      >
        <PersonPicker selectedIds={fields.recipientIds} onChange={(recipientIds) => set({ recipientIds })} />
      </Sheet>
    </Screen>
  );
}
