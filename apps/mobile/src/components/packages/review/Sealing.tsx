import { StyleSheet, View } from 'react-native';
import { EmptyState, ProgressBar, Screen, space } from '@/components/kit';

/** Takes the place of a form while its keys are wrapped, so that nothing is changed half way. */
export function Sealing({ share }: { share: number }) {
  return (
    <Screen narrow>
      <View style={styles.middle}>
        <EmptyState
          icon="lock-closed-outline"
          title="Sealing…"
          message="This device is making the package ready. Keep the app open."
        />
        <ProgressBar value={share} label="Sealing" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center', paddingBottom: space.xxl } });
