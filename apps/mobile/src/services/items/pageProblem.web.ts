/** Browsers keep Web Crypto, locks and private files from a page that came over plain http from another machine. */
export const pageProblem = window.isSecureContext
  ? undefined
  : 'Browsers allow encryption only on an https:// address, so items can’t be added or opened on this one. ' +
    'Ask the person who runs your server for its https:// address.';
