import type * as onPhone from './accessHelp';

export const accessHelp: typeof onPhone.accessHelp = {
  text: 'It is used only on this screen. Allow it in this site’s settings, beside the address bar, or add a file that you made in another app.',
};
