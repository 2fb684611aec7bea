import type { applySystemTheme as onPhone } from './systemTheme';

export const applySystemTheme: typeof onPhone = (theme) => {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
};
