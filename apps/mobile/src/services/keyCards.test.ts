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
