/** A phone app has no say in being closed. */
export const holdPageOpen = (_needed: () => boolean) => () => {};
