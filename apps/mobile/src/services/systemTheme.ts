import { Appearance } from 'react-native';

/** Makes the system's own pickers and dialogs follow the chosen theme. */
export const applySystemTheme = (theme: 'system' | 'light' | 'dark') =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
