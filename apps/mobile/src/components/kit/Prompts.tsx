import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, size, space } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { toast, usePrompts, type ToastMessage } from '@/store/prompts';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';

const toastIcons = {
  success: { name: 'checkmark-circle', colour: 'success' },
  info: { name: 'information-circle', colour: 'primary' },
  error: { name: 'alert-circle', colour: 'error' },
} as const;

function ToastCard({ kind, text, action }: ToastMessage) {
  const { colours } = useTheme();
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: colours.surface, borderColor: colours.outline }]}
    >
      <Icon {...toastIcons[kind]} size={22} />
      <Text variant="label" style={styles.toastText}>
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

function VisibleToast({ message }: { message: ToastMessage }) {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    Toast.show({
      type: 'card',
      visibilityTime: message.kind === 'error' || message.action ? 10_000 : 3000,
      onHide: toast.hide,
    });
    AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);
  const config: ToastConfig = { card: () => <ToastCard {...message} /> };
  // Below the header, so that Back and the header's actions stay within reach.
  return <Toast config={config} type="card" topOffset={top + size.header + space.sm} />;
}

function Cover() {
  const { colours } = useTheme();
  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colours.background }]}
    >
      <Icon name="lock-closed" size={48} colour="muted" />
    </View>
  );
}

/** The Plans sheet, which the upgrade prompt can open over any other. */
export const PlansSlot = createContext<ReactNode>(null);

/** What is drawn above a layer. iOS shows a dialog only from inside the one before it, so the topmost draws them. */
export function Prompts({ layer }: { layer?: string }) {
  const { questions, toast: latest, layers, plans, covered } = usePrompts();
  const plansSheet = useContext(PlansSlot);
  const topmost = layers.at(-1) === layer;
  const question = topmost && questions[0];
  return (
    <>
      {plans && layers.find((open) => open === plans.over) === layer && plansSheet}
      {topmost && latest && <VisibleToast message={latest} />}
      {covered && <Cover />}
      {question && (
        <Dialog
          key={question.title}
          title={question.title}
          onClose={() => question.answer(false)}
          above={covered && <Cover />}
          footer={
            <>
              <Button
                variant={question.danger ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => question.answer(true)}
              />
              <Button
                variant="text"
                label={question.cancelLabel ?? 'Cancel'}
                onPress={() => question.answer(false)}
              />
            </>
          }
        >
          {question.message ? <Text>{question.message}</Text> : null}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: size.narrowColumn,
    minHeight: size.input,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  cover: { alignItems: 'center', justifyContent: 'center' },
  toastText: { flex: 1, minWidth: 0, paddingVertical: space.md },
});
