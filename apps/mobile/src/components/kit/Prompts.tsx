import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/theme';
import { usePrompts } from '@/store/prompts';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';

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
  const { questions, layers, plans, covered } = usePrompts();
  const plansSheet = useContext(PlansSlot);
  const question = layers.at(-1) === layer && questions[0];
  return (
    <>
      {plans && layers.find((open) => open === plans.over) === layer && plansSheet}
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

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
