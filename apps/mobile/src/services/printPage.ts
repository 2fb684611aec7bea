import { printAsync } from 'expo-print';

/** iOS reports it as a failure when the owner closes the print dialog. */
const wasClosed = (failure: unknown) =>
  failure instanceof Error && 'code' in failure && failure.code === 'ERR_PRINT_INCOMPLETE';

/** In points. iOS takes a page's margins from here, and Android from the page's own style. */
const margins = { top: 36, right: 36, bottom: 36, left: 36 };

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (failure) {
    if (!wasClosed(failure)) throw failure;
  }
}

/** The system's dialog keeps nothing of the page. */
export const forgetPrintedPage = (): void => undefined;
