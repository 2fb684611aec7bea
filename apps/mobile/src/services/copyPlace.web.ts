import type * as onPhone from './copyPlace';
import { holdPageOpen } from './items/holdPageOpen';

export const KEEP_OPEN =
  'Keep this tab open until it has finished. Your browser’s downloads can pause and resume it.';
/** A page is not told what the browser did with a download. */
export const FINISHED = 'The copy has gone to your browser';

/** The browser downloads it, which is several times faster than passing it through the page. */
export const chooseCopyPlace: typeof onPhone.chooseCopyPlace =
  async ({ fileName, url, untilSent }) =>
  async (transfer) => {
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
    await untilSent(transfer).finally(holdPageOpen(() => true));
    return `Check that “${fileName}” has finished in your downloads.`;
  };
