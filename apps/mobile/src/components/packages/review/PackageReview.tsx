import { howLongItLasts, peopleWith, type PackageDraft } from '@sealpost/client';
import { countOf, factsOf, upcomingDeliveries } from '@sealpost/conditions';
import { isPlanner, plannedSends, repeats } from '@sealpost/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConditionSummary } from '@/components/conditions';
import { ItemTile } from '@/components/items';
import { Avatar, Button, Card, space, Text } from '@/components/kit';
import { useConditionContext } from '@/hooks/useConditionContext';
import { useContents } from '@/hooks/useContents';
import { useItems } from '@/hooks/useItems';
import { REPEAT_WORDS } from '../fields/RepeatChoice';
import { PlannerDigest } from '../planner/PlannerLines';
import { addressLine, arrivalLine } from '../recipientLines';
import { useSubjectOf } from '../useSubjectOf';
import { useTurns } from '../useTurns';
import type { Topic } from './findings';

const MOST_LINES = 5;

function Part({
  label,
  changeLabel,
  onChange,
  children,
}: {
  label: string;
  changeLabel: string;
  onChange: () => void;
  children: ReactNode;
}) {
  return (
    <View style={styles.part}>
      <View style={styles.label}>
        <Text variant="overline" colour="muted">
          {label}
        </Text>
        <Button
          variant="text"
          compact
          label="Change"
          aria-label={changeLabel}
          onPress={onChange}
          style={styles.change}
        />
      </View>
      {children}
    </View>
  );
}

const Aside = ({ children }: { children: ReactNode }) => (
  <Text variant="small" colour="muted">
    {children}
  </Text>
);

const More = ({ of, noun }: { of: unknown[]; noun: string }) =>
  of.length > MOST_LINES ? <Aside>and {countOf(of.length - MOST_LINES, `more ${noun}`)}</Aside> : null;

function Items({ draft }: { draft: PackageDraft }) {
  const { itemsById } = useItems();
  const turns = useTurns(draft);
  const { itemIds, repeatContents } = draft;
  return (
    <>
      {itemIds
        .slice(0, MOST_LINES)
        .flatMap((id) => itemsById.get(id) ?? [])
        .map((item) => (
          <View key={item.id} style={styles.line}>
            <ItemTile item={item} />
            <View style={styles.words}>
              <Text numberOfLines={2}>{item.title}</Text>
              {turns.has(item.id) && <Aside>{turns.get(item.id)}</Aside>}
            </View>
          </View>
        ))}
      <More of={itemIds} noun="item" />
      {itemIds.length === 0 && <Aside>Nothing yet</Aside>}
      {repeats(draft) && <Aside>{howLongItLasts(draft) ?? REPEAT_WORDS[repeatContents].hint}</Aside>}
    </>
  );
}

/** Who gets what, and when. */
export function PackageReview({ draft, onEdit }: { draft: PackageDraft; onEdit: (topic: Topic) => void }) {
  const { name, conditionTree, recipientIds, note, greeting } = draft;
  const people = useContents(({ peopleById }) => peopleById);
  const context = useConditionContext(conditionTree, recipientIds);
  const first = isPlanner(draft)
    ? plannedSends({ ...draft, sentItemIds: [] }, factsOf(context))[0]?.at
    : upcomingDeliveries(conditionTree, factsOf(context), 1)[0];

  const subjectOf = useSubjectOf();
  const subjects = new Set(
    peopleWith(recipientIds.slice(0, MOST_LINES), people).map((person) => subjectOf(draft, person)),
  );

  return (
    <Card rows>
      <Part label="To" changeLabel={`Change who gets ${name}`} onChange={() => onEdit('who')}>
        {peopleWith(recipientIds.slice(0, MOST_LINES), people).map((person) => {
          const arrival = arrivalLine(person, conditionTree, first, context.reader);
          return (
            <View key={person.id} style={styles.line}>
              <Avatar name={person.name} />
              <View style={styles.words}>
                <Text variant="strong">{person.name}</Text>
                <Aside>{addressLine(person, people)}</Aside>
                {arrival ? <Text variant="small">{arrival}</Text> : null}
              </View>
            </View>
          );
        })}
        <More of={recipientIds} noun="recipient" />
        {recipientIds.length === 0 && <Aside>Nobody yet</Aside>}
      </Part>
      <Part label="When" changeLabel={`Change when ${name} goes`} onChange={() => onEdit('when')}>
        <ConditionSummary plain tree={conditionTree} recipientIds={recipientIds} />
      </Part>
      <Part label="Inside" changeLabel={`Change what is in ${name}`} onChange={() => onEdit('what')}>
        {isPlanner(draft) ? <PlannerDigest schedule={draft} /> : <Items draft={draft} />}
        {note.trim() ? (
          <Text variant="small" colour="muted" numberOfLines={3}>
            Your note to them: “{note.trim()}”
          </Text>
        ) : null}
      </Part>
      <Part
        label="The email, not private"
        changeLabel={`Change the email for ${name}`}
        onChange={() => onEdit('what')}
      >
        {[...subjects].map((subject) => (
          <Text key={subject} variant="strong">
            {subject}
          </Text>
        ))}
        <Aside>
          {greeting.trim()
            ? `“${greeting.trim()}”`
            : 'No greeting yet. A line that only you could have written tells them that it is real.'}
        </Aside>
      </Part>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.sm, paddingBottom: space.lg },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -space.sm,
  },
  change: { marginRight: -space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minWidth: 0 },
});
