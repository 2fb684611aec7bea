import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemeChoice = 'system' | 'light' | 'dark';

/** Kept on the device, so that Welcome and Unlock already have the chosen look. */
export const useAppearance = create<{ theme: ThemeChoice }>()(
  persist((): { theme: ThemeChoice } => ({ theme: 'system' }), {
    name: 'sealpost.appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
