import { router, useIsFocused } from 'expo-router';
import { createContext, useContext, useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { keyboardDismissMode } from '@/constants/keyboard';
import { size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useWideWindow } from '@/hooks/useWideWindow';
import { closePane } from '@/store/panes';
import { usePrompts } from '@/store/prompts';
import { IconButton } from './Button';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboardViews';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';

interface Surroundings {
  /** A strip under the header. */
  banner?: ReactNode;
  /** A tab bar covers the home bar. */
  aboveTabBar?: boolean;
  overSheets?: boolean;
  /** It shows what is chosen in the list next to it, so there is nothing to go back to. */
  besideList?: boolean;
}

/** What the layouts around a screen add to it. */
export const ScreenSurroundings = createContext<Surroundings>({});

interface FrameProps {
  /** Without a title or `back` there is no header. */
  title?: string;
  /**
   * `true` goes back, or to the first tab if the screen was opened directly. A function also gets Android's and
   * the browser's Back, so pass one where a screen has steps or asks before it is left.
   */
  back?: boolean | (() => void);
  /** IconButtons or a text Button at the end of the header. */
  actions?: ReactNode;
  /** Stays at the foot, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** The narrower column and wider gutter of the screens before unlock. */
  narrow?: boolean;
}

export function goBack() {
  if (closePane()) return;
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(ScreenSurroundings).aboveTabBar ? 0 : bottom;
}

function useBodyStyle({ narrow, footer }: FrameProps) {
  const bottom = useBottomInset();
  return [
    styles.column,
    styles.body,
    narrow && styles.narrow,
    { paddingBottom: space.xl + (footer ? 0 : bottom) },
  ];
}

function ScreenToast({ inset }: { inset: number }) {
  const { overSheets } = useContext(ScreenSurroundings);
  const isUnderSheet = usePrompts(({ layers }) => layers.length > 0 && !overSheets);
  return isUnderSheet ? null : <ToastSlot inset={inset} />;
}

function Frame({
  title,
  back,
  actions,
  footer,
  narrow,
  children,
  onFooterHeight,
}: FrameProps & { children: ReactNode; onFooterHeight?: (height: number) => void }) {
  const { colours } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const { banner, overSheets, besideList } = useContext(ScreenSurroundings);
  const focused = useIsFocused();
  useSystemBack(focused && typeof back === 'function' ? back : undefined);
  // The title answers a tap at once, and the rest follows, drawn in slices. A narrow screen is too small to need it.
  const withBody = useDeferredValue(true, Boolean(narrow));
  const headroom = useWideWindow() && narrow ? size.header : 0;
  const column = [styles.column, narrow && styles.narrow];
  return (
    <View
      role={overSheets || besideList ? undefined : 'main'}
      style={[
        styles.fill,
        {
          backgroundColor: colours.background,
          paddingTop: top + headroom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {(title !== undefined || Boolean(back)) && (
        <View style={!narrow && [styles.ruleBelow, { borderColor: colours.border }]}>
          <View style={[column, styles.header]}>
            {back && !besideList ? (
              <IconButton
                icon="arrow-back"
                label="Back"
                onPress={back === true ? goBack : back}
                style={styles.back}
              />
            ) : null}
            <View style={styles.fill}>
              {title ? (
                <Text level={besideList ? 2 : 1} variant="header" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
              ) : null}
            </View>
            {actions && withBody ? <View style={styles.actions}>{actions}</View> : null}
          </View>
        </View>
      )}
      {focused && banner}
      {withBody ? children : <View style={styles.fill} />}
      <KeyboardStickyView offset={{ opened: bottom }} style={{ backgroundColor: colours.background }}>
        {focused && <ScreenToast inset={footer ? 0 : bottom} />}
        {footer && withBody ? (
          <View
            onLayout={(event) => onFooterHeight?.(event.nativeEvent.layout.height)}
            style={[styles.ruleAbove, { borderColor: colours.border, paddingBottom: bottom }]}
          >
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardStickyView>
    </View>
  );
}

/** A screen whose children stand 16 apart in a scrolling column. With `scroll={false}` they fill it instead. */
export function Screen({
  scroll = true,
  children,
  ...frame
}: FrameProps & { scroll?: boolean; children: ReactNode }) {
  const body = useBodyStyle(frame);
  // In a wide window the foot is far from a short form, so its buttons follow the form instead.
  const footerFollows = useWideWindow() && frame.narrow;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Frame {...frame} footer={!footerFollows && frame.footer} onFooterHeight={setFooterHeight}>
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + space.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.grow}
        >
          <View style={[body, styles.spaced, footerFollows && styles.unstretched]}>
            {children}
            {footerFollows && <View style={styles.footer}>{frame.footer}</View>}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[body, styles.spaced, styles.fill]}>{children}</View>
      )}
    </Frame>
  );
}

interface ListScreenProps<Item> extends FrameProps, Omit<FlatListProps<Item>, 'children'> {
  /** Scrolls with the list, above it; its children stand 16 apart. */
  header?: ReactNode;
  empty?: ReactNode;
}

/** A screenful at first, then two more on each side, a few rows at a time so that no frame is long. */
export const listWindow = {
  initialNumToRender: 7,
  windowSize: 5,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
};

/** A screen that draws only the rows in view. Takes FlatList's props. */
export function ListScreen<Item>({
  title,
  back,
  actions,
  footer,
  narrow,
  header,
  empty,
  ...list
}: ListScreenProps<Item>) {
  const frame = { title, back, actions, footer, narrow };
  const body = useBodyStyle(frame);
  return (
    <Frame {...frame}>
      <FlatList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={keyboardDismissMode}
        automaticallyAdjustKeyboardInsets
        {...listWindow}
        contentContainerStyle={body}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={header ? <View style={[styles.spaced, styles.listHeader]}>{header}</View> : null}
        ListEmptyComponent={<View>{empty}</View>}
        {...list}
      />
    </Frame>
  );
}

const ListGap = () => <View style={styles.listGap} />;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unstretched: { flexGrow: 0 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  narrow: { maxWidth: size.narrowColumn, paddingHorizontal: space.xl },
  ruleBelow: { borderBottomWidth: 1 },
  ruleAbove: { borderTopWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.header - 1 },
  title: { marginVertical: space.sm },
  back: { marginLeft: -space.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  body: { flexGrow: 1, paddingTop: space.lg },
  spaced: { gap: space.lg },
  footer: { gap: space.sm, paddingVertical: space.md },
  listHeader: { marginBottom: space.md },
  listGap: { height: space.sm },
});
