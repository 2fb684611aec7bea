import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PromptLayer, radius, space, useTheme } from '@/components/kit';
import { Backdrop, DialogHeader } from '@/components/kit/Dialog';
import { ToastSlot } from '@/components/kit/ToastSlot';
import { useBackCloses } from '@/hooks/useSystemBack';
import { hidePlans } from '@/store/prompts';
import { PlanOffers } from './PlanOffers';

/** The Modal gives the bottom sheet what it lacks: a dialog's role and focus, Escape and Android's back button. */
export default function DraggableSheet({ title }: { title: string }) {
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useBackCloses(hidePlans);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={hidePlans}
      supportedOrientations={['portrait', 'landscape']}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colours.scrim }]}>
        <Backdrop onPress={hidePlans} />
        <View style={styles.sheetRoom}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            // Its spare room for dragging past the top would let a browser scroll the sheet off the foot.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            maxDynamicContentSize={height - top - space.xl}
            onClose={hidePlans}
            backgroundComponent={null}
            handleComponent={null}
          >
            <BottomSheetScrollView style={[styles.panel, { backgroundColor: colours.background }]}>
              <View style={[styles.handle, { backgroundColor: colours.outline }]} />
              <DialogHeader title={title} onClose={hidePlans} />
              <View style={[styles.body, { paddingBottom: bottom + space.lg }]}>
                <PlanOffers onChanged={hidePlans} />
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <View style={{ backgroundColor: colours.background }}>
          <ToastSlot inset={bottom} />
        </View>
        <PromptLayer />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheetRoom: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  panel: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    marginBottom: -space.sm,
    borderRadius: radius.pill,
  },
  body: { paddingHorizontal: space.lg },
});
