// The second half of a double tap must not land on whatever the first half brought under the finger.
export { shieldFromDoubleTaps } from './shield';
export { watchTaps } from './double-tap';
