import { watchTaps } from '@sealpost/client/taps';
import type { GestureResponderEvent } from 'react-native';

const isMeant = watchTaps();

/** False for the second half of a double tap on a control that the first half brought under the finger. */
export function isMeantFor(control: string, event?: GestureResponderEvent): boolean {
  // A press by the keyboard or a screen reader has no place.
  if (event?.nativeEvent?.pageX === undefined) return true;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  return isMeant({ control, x, y, at });
}
