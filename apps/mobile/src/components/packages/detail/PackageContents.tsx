import { withAdditions, type Package } from '@sealpost/client';
import { canMove, isPlanner, repeats } from '@sealpost/contract';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ItemLines, ItemTile, placeInPackage } from '@/components/items';
import { Card, Row, StateChip, Text } from '@/components/kit';
import { useWaitingAdditions } from '@/hooks/useAdditions';
import { useItems } from '@/hooks/useItems';
import { addToPackage } from '@/store/additions';
import { REPEAT_WORDS } from '../fields/RepeatChoice';
import { WriteLetter } from '../fields/WriteLetter';
import { LongCard } from '../LongCard';
import { useTurns } from '../useTurns';

function Words({ label, text }: { label: string; text: string }) {
  return text ? (
    <View>
      <Text variant="overline" colour="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  ) : null;
}

function Items({ planned }: { planned: Package }) {
  const { itemsById } = useItems();
  const waiting = useWaitingAdditions(planned.id);
  const turns = useTurns(planned, planned);
  const items = withAdditions(planned, waiting).itemIds.flatMap((id) => itemsById.get(id) ?? []);
  const sent = useMemo(() => new Set(repeats(planned) ? planned.sentItemIds : []), [planned]);

  function chipOf(itemId: string) {
    if (!planned.itemIds.includes(itemId)) return <StateChip label="Not inside yet" tone="warning" />;
    return sent.has(itemId) ? <StateChip label="Sent" /> : undefined;
  }

  return (
    <LongCard
      entries={items}
      renderRow={(item) => (
        <Row
          key={item.id}
          leading={<ItemTile item={item} />}
          title={item.title}
          titleLines={2}
          trailing={chipOf(item.id)}
          onPress={() => router.push(`/item/${item.id}`)}
        >
          <ItemLines item={item} note={turns.get(item.id)} />
        </Row>
      )}
    >
      {items.length === 0 && (
        <Row
          icon="file-tray-outline"
          tone="neutral"
          title={planned.state === 'draft' ? 'Nothing inside' : 'All that it held has been deleted'}
        />
      )}
      {canMove(planned.state, 'edit') && (
        <WriteLetter
          place={placeInPackage(planned.id)}
          onSaved={(itemId) => addToPackage(planned.id, [{ itemId }])}
        />
      )}
    </LongCard>
  );
}

export function PackageContents({ planned }: { planned: Package }) {
  return (
    <>
      {repeats(planned) && (
        <Text variant="small" colour="muted">
          {REPEAT_WORDS[planned.repeatContents].hint}
        </Text>
      )}
      {!isPlanner(planned) && <Items planned={planned} />}
      {planned.note || planned.greeting ? (
        <Card>
          <Words label="Your note to them" text={planned.note} />
          <Words label="In the email, not private" text={planned.greeting} />
        </Card>
      ) : null}
    </>
  );
}
