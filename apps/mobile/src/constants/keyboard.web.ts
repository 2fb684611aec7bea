/** On the web `on-drag` fires on any scroll, so a list that shrinks while being searched would take the focus from its field. */
export const keyboardDismissMode = 'none';
