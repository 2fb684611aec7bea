// The native half of expo-print.

export const printer = {
  /** Each sheet of paper that came out, as the HTML on its sides. */
  sheets: [] as string[][],
  /** Whether the person closes the dialog instead. */
  closed: false,
};

export const resetPrinter = () => Object.assign(printer, { sheets: [], closed: false });

const ios = process.env.EXPO_OS === 'ios';

export const ExpoPrint = {
  async print({ html }) {
    // Android answers once its dialog is open, whatever the person does there.
    if (printer.closed && ios)
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
    if (printer.closed) return;
    const pages = html.split('<body>')[1].split(/(?=<\w+ class="new-page")/);
    // On iOS the library always asks for both sides of the paper.
    while (pages.length > 0) printer.sheets.push(pages.splice(0, ios ? 2 : 1));
  },
};
