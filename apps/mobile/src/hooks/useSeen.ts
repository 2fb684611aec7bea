import { useRef } from 'react';
import type { View } from 'react-native';

/** Whether a view has come near the screen. On a phone, that is for the list to decide, which draws no other rows. */
export const useSeen = () => ({ ref: useRef<View>(null), seen: true });
