import { itemTypeOf, type HeldFile, type Item } from '@sealpost/client';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, IconTile, Text, useTheme } from '@/components/kit';
import { font } from '@/constants/theme';
import { useSeen } from '@/hooks/useSeen';
import { usePickedThumbnail, useThumbnail } from '@/hooks/useThumbnail';
import { lookOf } from './itemLook';

/** In a list of items alone. Beside other rows a tile keeps their size. */
export const LARGE_TILE = 56;

interface ItemTileProps {
  item: Item;
  size?: number;
}

interface TileProps {
  of: Pick<Item, 'type' | 'meta'>;
  uri?: string;
  size: number;
}

function Tile({ of, uri, size }: TileProps) {
  const { colours } = useTheme();
  if (!uri) return <IconTile name={lookOf(of).icon} tone={lookOf(of).tone} size={size} />;
  const frame = { width: size, height: size, borderRadius: size * 0.28, borderColor: colours.border };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <Image testID="thumbnail" source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      {of.type === 'video' && (
        <View style={styles.play}>
          <Icon name="play" size={12} colour="onFill" />
        </View>
      )}
    </View>
  );
}

function PictureTile({ item, size }: Required<ItemTileProps>) {
  const { ref, seen } = useSeen();
  const uri = useThumbnail(item, seen);
  return (
    <View ref={ref}>
      <Tile of={item} uri={uri} size={size} />
    </View>
  );
}

/** An item's thumbnail, or the icon of its kind. */
export function ItemTile({ item, size = 40 }: ItemTileProps) {
  const mayHavePicture = item.type !== 'message' && item.type !== 'file';
  return mayHavePicture ? <PictureTile item={item} size={size} /> : <Tile of={item} size={size} />;
}

/** The same for a file that has not been added yet. */
export function PickTile({ pick, size = 40 }: { pick: HeldFile; size?: number }) {
  return (
    <Tile of={{ type: itemTypeOf(pick.file), meta: pick.file }} uri={usePickedThumbnail(pick)} size={size} />
  );
}

/** What a row says under an item's title: how a letter begins, or else `note` or the item's kind. */
export function ItemLines({ item, note, lines = 1 }: { item: Item; note?: string; lines?: number }) {
  return (
    <>
      {item.firstLine ? (
        <Text colour="muted" numberOfLines={lines} style={styles.firstLine}>
          {item.firstLine}
        </Text>
      ) : null}
      {note || !item.firstLine ? (
        <Text variant="small" colour="muted">
          {note ?? lookOf(item).label}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  play: {
    width: 22,
    height: 22,
    borderRadius: 11,
    paddingLeft: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  firstLine: { fontFamily: font.serif, lineHeight: 22 },
});
