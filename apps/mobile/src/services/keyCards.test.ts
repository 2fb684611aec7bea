import { printer } from '../../testing/device/printer';
import { keyCardsPage } from './keyCards';
import { printPage } from './printPage';

const cards = ['Ana', 'Ben', 'Cy'].map((holder) => ({
  holder,
  sender: 'Elena',
  words: [`word-of-${holder}`],
  codeSvg: '<svg></svg>',
}));

test('no sheet of paper holds the words of two people', async () => {
  await printPage(keyCardsPage(cards));
  const wordsBySheet = printer.sheets.map((sides) => sides.join().match(/word-of-\w+/g)).filter(Boolean);
  expect(wordsBySheet).toEqual(cards.map(({ words }) => words));
});

test('closing the print dialog is no failure', async () => {
  printer.closed = true;
  await expect(printPage(keyCardsPage(cards))).resolves.toBeUndefined();
  expect(printer.sheets).toEqual([]);
});

test('a card keeps clear of the paper’s edge, which printers cannot reach', async () => {
  await printPage(keyCardsPage(cards));
  expect(printer.margin).toBeGreaterThanOrEqual(36);
});

test('a job that fails is reported where the system tells of it, and can be printed again', async () => {
  printer.jammed = true;
  const failed = await printPage(keyCardsPage(cards)).then(
    () => false,
    () => true,
  );
  expect(failed).toBe(process.env.EXPO_OS === 'ios');
  printer.jammed = false;
  await printPage(keyCardsPage(cards.slice(0, 1)));
  expect(printer.sheets).toHaveLength(1);
});
