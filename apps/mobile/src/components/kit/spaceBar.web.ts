import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on the space bar; checkboxes, radios and switches need it too. */
export const spaceBarPresses = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
