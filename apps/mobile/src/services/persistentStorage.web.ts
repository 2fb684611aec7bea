import once from 'lodash/once';

/** Otherwise a browser may clear the site's storage, and unsent letters with it. A page over plain http cannot ask. */
export const askToPersistStorage = once(() => void navigator.storage?.persist().catch(() => undefined));
