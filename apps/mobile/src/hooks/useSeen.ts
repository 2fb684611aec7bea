import { useRef } from 'react';
import type { View } from 'react-native';

/** Whether a view has come near the screen. On a phone, that is for the list to decide, which draws no other rows. */
export function useSeen() {
  // Inside the object, React Compiler would remember the call along with it and skip the hook.
  const ref = useRef<View>(null);
  return { ref, seen: true };
}
