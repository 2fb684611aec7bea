import type { Item, Package } from '@sealpost/client';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Inline, Row, space, StateChip } from '@/components/kit';
import { openDetail } from '@/store/panes';
import { ItemLines, ItemTile, LARGE_TILE } from './ItemTile';
import { UploadActions } from './UploadActions';
import { UploadProgress } from './UploadProgress';

const MOST_BADGES = 2;

export const ItemCard = memo(function ItemCard({
  item,
  packages = [],
}: {
  item: Item;
  packages?: Package[];
}) {
  return (
    <Card rows>
      <Row
        leading={<ItemTile item={item} size={LARGE_TILE} />}
        title={item.title}
        titleLines={2}
        onPress={() => openDetail('item', item.id)}
        action={!item.uploaded && <UploadActions item={item} />}
      >
        <ItemLines item={item} lines={2} />
        <UploadProgress itemId={item.id} />
        {packages.length > 0 && (
          <Inline gap="xs" style={styles.badges}>
            {packages.slice(0, MOST_BADGES).map(({ id, name }) => (
              <StateChip key={id} icon="gift-outline" tone="primary" label={name} />
            ))}
            {packages.length > MOST_BADGES && <StateChip label={`+${packages.length - MOST_BADGES} more`} />}
          </Inline>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });
