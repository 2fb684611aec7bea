/** Phones press any focused control on the space bar by themselves. */
export const spaceBarPresses: (onPress: () => void) => object = () => ({});
