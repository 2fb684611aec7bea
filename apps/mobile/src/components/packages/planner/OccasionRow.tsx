import { occasionName, promptFor, type PlannerRow } from '@sealpost/client';
import { countOf, formatCountdown, formatDate } from '@sealpost/conditions';
import { StyleSheet, View } from 'react-native';
import { UploadProgress } from '@/components/items';
import { Icon, space, Tappable, Text } from '@/components/kit';
import { useCrowded } from '@/hooks/useCrowded';
import { useItems } from '@/hooks/useItems';
import { useNow } from '@/hooks/useNow';
import { OccasionMark, useStandingColours } from './OccasionMark';

interface OccasionRowProps {
  row: PlannerRow;
  /** The first day that is still to come. */
  isNext?: boolean;
  /** Something in it has not reached the package on the server. */
  isWaiting?: boolean;
  /** A letter for it was begun and not saved. */
  hasDraft?: boolean;
  onPress: () => void;
}

function outcomeOf({ standing, isOpen }: PlannerRow) {
  if (standing === 'sent') return isOpen ? 'Already sent' : 'Sent';
  return standing === 'missed' ? 'Not sent' : undefined;
}

export function OccasionRow({ row, isNext, isWaiting, hasDraft, onPress }: OccasionRowProps) {
  const { itemsById } = useItems();
  const now = useNow();
  const crowded = useCrowded();
  const { standing, itemIds, date, age } = row;
  const { ink } = useStandingColours()[standing];
  const [first, ...others] = itemIds.flatMap((id) => itemsById.get(id) ?? []);
  const holds =
    first && first.title + (others.length > 0 ? ` and ${countOf(others.length, 'more item')}` : '');
  const line = holds ?? (standing === 'empty' ? promptFor(row) : 'Nothing was planned');
  const outcome = outcomeOf(row);
  const day = formatDate(date) + (isNext ? ` · ${formatCountdown(row.at, now)}` : '');
  const named = age === undefined ? day : `${occasionName(row)}, ${day}`;
  const state = outcome ?? (hasDraft ? 'Your letter is still a draft' : isWaiting && 'Not in the plan yet');

  const body = (
    <>
      {!crowded && <OccasionMark row={row} label={age === undefined ? undefined : `${occasionName(row)},`} />}
      <View style={styles.words}>
        <Text variant="small" colour="muted">
          {crowded ? named : day}
        </Text>
        <Text variant={holds ? 'strong' : 'body'} colour={standing === 'skipped' ? 'muted' : 'text'}>
          {line}
        </Text>
        {state && (
          <Text variant="label" colour="muted" style={outcome && { color: ink }}>
            {state}
          </Text>
        )}
        {itemIds.map((id) => (
          <UploadProgress key={id} itemId={id} />
        ))}
      </View>
    </>
  );
  if (standing === 'skipped') return <View style={styles.row}>{body}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {body}
      {standing === 'empty' ? (
        <View role="img" aria-label="Not written yet">
          <Icon name="create-outline" size={22} colour="primary" />
        </View>
      ) : (
        <Icon name="chevron-forward" size={18} colour="muted" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, minWidth: 0 },
});
