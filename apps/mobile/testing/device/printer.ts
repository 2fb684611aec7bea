// The native half of expo-print, after ExpoPrintWithPrinter.swift, PrintOptions.swift and PrintModule.kt.

export const printer = {
  /** Each sheet of paper that came out, as the HTML on its sides. */
  sheets: [] as string[][],
  /** In points, at the top of each page. */
  margin: 0,
  /** Whether the person closes the dialog instead. */
  closed: false,
  jammed: false,
};

export const resetPrinter = () =>
  Object.assign(printer, { sheets: [], margin: 0, closed: false, jammed: false });

const ios = process.env.EXPO_OS === 'ios';
const POINTS_PER_MM = 72 / 25.4;

const exception = (code: string, message: string) => Object.assign(new Error(message), { code });

/** Breaks a document where its own style sheet asks for a new page. */
function pagesOf(html: string) {
  const body = html.split('<body>')[1];
  const breaking = /\.([\w-]+) \{[^}]*page-break-before: always/.exec(html)?.[1];
  return breaking ? body.split(new RegExp(`(?=<\\w+ class="${breaking}")`)) : [body];
}

export const ExpoPrint = {
  async print({ html, margins }) {
    // Android answers once its dialog is open, whatever happens there.
    if (ios && printer.closed) throw exception('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
    if (ios && printer.jammed)
      throw exception('ERR_PRINTING_JOB_FAILED', 'Printing job encountered an error');
    if (printer.closed || printer.jammed) return;
    // iOS makes its printable area from the option, and Android leaves it to the style sheet.
    const styled = Number(/@page \{ margin: (\d+)mm/.exec(html)?.[1] ?? 0) * POINTS_PER_MM;
    printer.margin = ios ? (margins?.top ?? 0) : styled;
    const pages = pagesOf(html);
    // On iOS the library always asks for both sides of the paper.
    while (pages.length > 0) printer.sheets.push(pages.splice(0, ios ? 2 : 1));
  },
};
