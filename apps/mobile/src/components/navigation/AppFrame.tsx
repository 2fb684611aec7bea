import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider } from '@/components/kit/keyboardViews';
import { Prompts } from '@/components/kit/Prompts';
import { fontAssets } from '@/constants/fonts';
import { useTheme } from '@/contexts/theme';
import { applySystemTheme } from '@/services/systemTheme';
import { useAppearance } from '@/store/appearance';
import { prepareToEnter } from '@/store/session';

void SplashScreen.preventAutoHideAsync();

/** Everything that surrounds the routes. The splash screen stays until the fonts are in and `ready` is true. */
export function AppFrame({ ready, children }: { ready: boolean; children: ReactNode }) {
  const { colours, scheme } = useTheme();
  const [fontsLoaded, fontFailure] = useFonts(fontAssets);
  const shown = ready && (fontsLoaded || fontFailure !== null);

  const choice = useAppearance((appearance) => appearance.theme);
  useEffect(() => applySystemTheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(colours.background), [colours]);
  useEffect(() => {
    if (!shown) return;
    SplashScreen.hide();
    // While the owner types. Unlocking asks again, and reports a failure.
    prepareToEnter().catch(() => undefined);
  }, [shown]);

  return (
    <View style={[styles.fill, { backgroundColor: colours.background }]}>
      <KeyboardProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {shown && children}
        <Prompts />
      </KeyboardProvider>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
