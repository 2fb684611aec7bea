/** Longer than a double tap takes, and shorter than reading a new control and deciding to press it. */
export const DOUBLE_TAP_MS = 400;
/** How far, in points, a finger strays between the two halves. */
export const DOUBLE_TAP_REACH = 24;

interface Tap {
  /** Differs between controls, and for one control once it does something else. */
  control: string;
  x: number;
  y: number;
  at: number;
}

/** Gives a function that is told of every tap, and says whether it was meant for the control that got it. */
export function watchTaps() {
  let last: Tap | undefined;
  return (tap: Tap): boolean => {
    const isStray =
      last !== undefined &&
      last.control !== tap.control &&
      Math.abs(tap.at - last.at) < DOUBLE_TAP_MS &&
      Math.hypot(tap.x - last.x, tap.y - last.y) <= DOUBLE_TAP_REACH;
    if (!isStray) last = tap;
    return !isStray;
  };
}
