import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApi } from '@sealpost/client';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { serverChoice } from '@/constants/server';

/** The address that the owner set at Welcome, if any. */
export const useChosenServer = create<{ address?: string }>()(
  persist(() => ({}), {
    name: 'sealpost.server',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const serverAddress = ({ address } = useChosenServer.getState()) => address ?? serverChoice.suggested;

/** How long the owner watches a silent call before being offered Retry. */
export const IDLE_TIMEOUT_MS = 15_000;

/** For the calls made before anyone is signed in. */
export const publicApi = (baseUrl = serverAddress()) =>
  createApi({ baseUrl, idleTimeoutMs: IDLE_TIMEOUT_MS });
