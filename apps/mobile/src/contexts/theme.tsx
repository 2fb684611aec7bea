import { colours } from '@sealpost/contract/colours';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearance } from '@/store/appearance';

const themes = {
  light: { scheme: 'light', colours: colours.light },
  dark: { scheme: 'dark', colours: colours.dark },
} as const;

const CurrentTheme = createContext<(typeof themes)[keyof typeof themes]>(themes.light);

export function Themed({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const choice = useAppearance((appearance) => appearance.theme);
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  return <CurrentTheme value={isDark ? themes.dark : themes.light}>{children}</CurrentTheme>;
}

export const useTheme = () => useContext(CurrentTheme);
