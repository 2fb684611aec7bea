/** A page has no say over the browser's previews, beyond the cover that it draws when hidden. */
export async function hideFromAppSwitcher() {}
