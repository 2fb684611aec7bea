import { printAsync } from 'expo-print';

/** iOS reports it as a failure when the owner closes the print dialog. */
const wasClosed = (failure: unknown) =>
  failure instanceof Error && 'code' in failure && failure.code === 'ERR_PRINT_INCOMPLETE';

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (failure) {
    if (!wasClosed(failure)) throw failure;
  }
}

/** The system's dialog keeps nothing of the page. */
export const forgetPrintedPage = (): void => undefined;
