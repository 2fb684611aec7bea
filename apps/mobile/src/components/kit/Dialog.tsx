import { createContext, type ReactNode, useContext, useEffect, useId, useReducer } from 'react';
import { Modal, type ModalProps, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useBackCloses } from '@/hooks/useSystemBack';
import { useWideWindow } from '@/hooks/useWideWindow';
import { IconButton } from './Button';
import { KeyboardAvoidingView } from './keyboardViews';
import { isMeantFor } from './meantTaps';
import { Rising } from './Rising';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';

export interface DialogProps {
  title: string;
  onClose: () => void;
  /** Stays at the foot: the main action. */
  footer?: ReactNode;
  /** `false` gives the children a tall, fixed area, for a search field above a FlatList. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Not a Pressable, which would take the focus that belongs in the dialog. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const id = useId();
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => isMeantFor(id, event) && onPress()}
    />
  );
}

export function DialogHeader({ title, onClose }: Pick<DialogProps, 'title' | 'onClose'>) {
  return (
    <View style={styles.header}>
      <Text level={2} variant="header" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" colour="muted" onPress={onClose} />
    </View>
  );
}

/** Tells a dialog that another has opened over it (1) or closed again (-1). */
const CoverContext = createContext<((change: 1 | -1) => void) | undefined>(undefined);

/**
 * In a browser, a dialog under another would still be read out, though it is no longer announced as a dialog.
 * A phone sees to that itself, and there the upper one lies inside the lower.
 */
export function CoverableModal({ children, ...modal }: ModalProps) {
  const [covers, cover] = useReducer((count: number, change: number) => count + change, 0);
  const coverBelow = useContext(CoverContext);
  useEffect(() => {
    coverBelow?.(1);
    return () => coverBelow?.(-1);
  }, [coverBelow]);
  return (
    <Modal {...modal} aria-hidden={Platform.OS === 'web' && covers > 0}>
      <CoverContext value={cover}>{children}</CoverContext>
    </Modal>
  );
}

/**
 * The panel behind Sheet and `confirm`. The system's own animation is off, because iOS refuses to
 * present a picker or another dialog while one is still sliding away.
 */
export function Dialog({
  title,
  onClose,
  footer,
  scroll = true,
  children,
  above,
}: DialogProps & { above?: ReactNode }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  useBackCloses(onClose);

  return (
    <CoverableModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colours.scrim }]}>
        <View
          style={[styles.fill, wide ? styles.centre : styles.foot, { paddingTop: insets.top + space.xl }]}
        >
          <Backdrop onPress={onClose} />
          <Rising
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              wide ? styles.floating : { paddingBottom: insets.bottom },
              !scroll && styles.tall,
              {
                backgroundColor: colours.background,
                borderColor: colours.border,
              },
            ]}
          >
            <DialogHeader title={title} onClose={onClose} />
            {scroll ? (
              <ScrollView
                // A sheet of several steps starts each at the top.
                key={title}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.fill]}>{children}</View>
            )}
            <ToastSlot />
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Rising>
        </View>
      </KeyboardAvoidingView>
      {above}
    </CoverableModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { maxWidth: 520, borderWidth: 1, borderRadius: radius.sheet },
  tall: { height: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.header,
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1, marginVertical: space.sm },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
