import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { confirm } from '@/store/prompts';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/**
 * Asks before the screen is left with unsaved changes.
 * Returns `allowLeaving`: call it after a save, just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!allowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
