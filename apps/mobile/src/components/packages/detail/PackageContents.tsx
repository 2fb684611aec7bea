import type { Package } from '@sealpost/client';
import { repeats } from '@sealpost/contract';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { describeItem, itemLook } from '@/components/items';
import { Card, Row, StateChip, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { REPEAT_WORDS } from '../fields/RepeatChoice';
import { LongCard } from '../LongCard';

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

export function PackageContents({ planned }: { planned: Package }) {
  const itemsById = useContents((contents) => contents.itemsById);
  const items = planned.itemIds.flatMap((id) => itemsById.get(id) ?? []);
  const repeating = repeats(planned);
  const sent = useMemo(() => new Set(planned.sentItemIds), [planned.sentItemIds]);

  return (
    <>
      {repeating && (
        <Text variant="small" colour="muted">
          {REPEAT_WORDS[planned.repeatContents].hint}
        </Text>
      )}
      <LongCard
        entries={items}
        renderRow={(item) => (
          <Row
            key={item.id}
            icon={itemLook(item.type).icon}
            tone={itemLook(item.type).tone}
            title={item.title}
            titleLines={2}
            subtitle={describeItem(item)}
            trailing={
              repeating && sent.has(item.id) ? (
                <StateChip label={planned.unsent ? 'Used' : 'Sent'} />
              ) : undefined
            }
            onPress={() => router.push(`/item/${item.id}`)}
          />
        )}
      >
        {items.length === 0 && (
          <Row
            icon="file-tray-outline"
            tone="neutral"
            title={planned.state === 'draft' ? 'Nothing inside' : 'All that it held has been deleted'}
          />
        )}
      </LongCard>
      {planned.note || planned.greeting ? (
        <Card>
          <Words label="Your note to them" text={planned.note} />
          <Words label="In the email, not private" text={planned.greeting} />
        </Card>
      ) : null}
    </>
  );
}
