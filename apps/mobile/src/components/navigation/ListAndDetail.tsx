import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, radius, size, useTheme, type IconName } from '@/components/kit';
import { ScreenSurroundings } from '@/components/kit/Screen';
import { useRoomForTwo } from '@/hooks/useWideWindow';
import { usePanes, type DetailKind } from '@/store/panes';

const PROMPTS: Record<DetailKind, { icon: IconName; title: string }> = {
  item: { icon: 'mail-open-outline', title: 'Choose an item to see it here' },
  package: { icon: 'gift-outline', title: 'Choose a package to see it here' },
  person: { icon: 'person-outline', title: 'Choose someone to see them here' },
};

interface ListAndDetailProps {
  kind: DetailKind;
  /** An empty list keeps the whole width for saying what to do. */
  empty: boolean;
  detailOf: (id: string) => ReactNode;
  children: ReactNode;
}

function Pane({ kind, detailOf }: Pick<ListAndDetailProps, 'kind' | 'detailOf'>) {
  const { colours } = useTheme();
  const id = usePanes(({ open }) => open[kind]);
  useFocusEffect(
    useCallback(() => {
      usePanes.setState({ inFront: kind });
      return () => usePanes.setState(({ inFront }) => ({ inFront: inFront === kind ? undefined : inFront }));
    }, [kind]),
  );
  return (
    <View
      role="region"
      aria-label="Details"
      style={[styles.pane, { borderColor: colours.border, backgroundColor: colours.background }]}
    >
      {id ? (
        <ScreenSurroundings key={id} value={{ besideList: true }}>
          {detailOf(id)}
        </ScreenSurroundings>
      ) : (
        <EmptyState tone="neutral" {...PROMPTS[kind]} />
      )}
    </View>
  );
}

/** A tab's list, with what is chosen in it beside it where the window has room. */
export function ListAndDetail({ empty, children, ...pane }: ListAndDetailProps) {
  const isOpen = usePanes(({ open }) => open[pane.kind] !== undefined);
  const split = useRoomForTwo() && (isOpen || !empty);
  return (
    <View style={styles.both}>
      <View style={split ? styles.list : styles.fill}>{children}</View>
      {split && <Pane {...pane} />}
    </View>
  );
}

/** Rings the card whose details are beside the list. */
export function Chosen({ kind, id, children }: { kind: DetailKind; id: string; children: ReactNode }) {
  const chosen = usePanes(({ open, inFront }) => inFront === kind && open[kind] === id);
  const borderColor = useTheme().colours.primary;
  return (
    <View>
      {children}
      {chosen && <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  both: { flex: 1, flexDirection: 'row' },
  list: { width: size.list },
  pane: { flex: 1, justifyContent: 'center', borderLeftWidth: 1 },
  ring: { borderWidth: 2, borderRadius: radius.card, pointerEvents: 'none' },
});
