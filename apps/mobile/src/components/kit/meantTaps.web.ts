import { shieldFromDoubleTaps } from '@sealpost/client/taps';
import type { GestureResponderEvent } from 'react-native';

shieldFromDoubleTaps();

/** In a browser, a stray tap never reaches a control. */
export const isMeantFor: (control: string, event?: GestureResponderEvent) => boolean = () => true;
