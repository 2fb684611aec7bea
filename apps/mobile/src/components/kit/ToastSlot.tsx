import { useEffect, useId, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { radius, size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useCrowded } from '@/hooks/useCrowded';
import { toast, usePrompts, type ToastMessage } from '@/store/prompts';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  success: { name: 'checkmark-circle', colour: 'success' },
  info: { name: 'information-circle', colour: 'primary' },
  error: { name: 'alert-circle', colour: 'error' },
} as const;

function ToastCard({ kind, text, action }: ToastMessage) {
  const { colours } = useTheme();
  // Between an icon and a button, large text would be left a column one word wide.
  const isCrowded = useCrowded();
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[
        styles.card,
        isCrowded && styles.stacked,
        { backgroundColor: colours.surface, borderColor: colours.outline },
      ]}
    >
      {!isCrowded && <Icon {...icons[kind]} size={22} />}
      <Text variant="label" style={isCrowded ? [styles.wideText, !action && styles.lastText] : styles.text}>
        {text}
      </Text>
      {action && (
        <Button
          variant="text"
          compact
          label={action.label}
          onPress={() => {
            toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

function VisibleToast({ message, inset }: { message: ToastMessage; inset: number }) {
  // The library floats its toast, so room of the same height is kept for it.
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const lasts = message.kind === 'error' || message.action ? 10_000 : 3000;
    Toast.show({
      type: 'card',
      visibilityTime: Math.max(1, message.shownAt + lasts - performance.now()),
      onHide: toast.hide,
    });
    AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);
  const config: ToastConfig = {
    card: () => (
      <View style={styles.margins} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <ToastCard {...message} />
      </View>
    ),
  };
  return (
    <View style={[styles.room, { height, marginBottom: inset }]}>
      <Toast config={config} type="card" position="bottom" bottomOffset={0} avoidKeyboard={false} />
    </View>
  );
}

const useSlots = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Where the toast stands, in room of its own so that it covers nothing. Of several slots, the latest shows it. */
export function ToastSlot({ inset = 0 }: { inset?: number }) {
  const id = useId();
  useEffect(() => {
    useSlots.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSlots.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const isLatest = useSlots(({ ids }) => ids.at(-1) === id);
  const message = usePrompts((prompts) => prompts.toast);
  return isLatest && message ? <VisibleToast message={message} inset={inset} /> : null;
}

const styles = StyleSheet.create({
  room: { overflow: 'hidden', flexShrink: 0 },
  margins: { width: '100%', maxWidth: size.column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.input,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  text: { flex: 1, paddingVertical: space.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-end', justifyContent: 'center', gap: 0 },
  wideText: { alignSelf: 'stretch', paddingTop: space.sm },
  lastText: { paddingBottom: space.sm },
});
