import { parse } from 'papaparse';
import { itemListCsv } from './itemList';

function cellsFor(text: string) {
  const item = {
    id: 'a',
    title: text,
    type: 'file',
    meta: { fileName: text },
    plainBytes: 3,
    createdAt: '2027-01-10T12:00:00.000Z',
  };
  const csv = itemListCsv({ items: [item], packages: [{ name: text, itemIds: ['a'] }] });
  const [row] = parse(csv, { header: true, delimiter: ',' }).data;
  return [row.Title, row['File name'], row.Packages];
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '＝1+1', '=1+1\n2'])(
  '%j stays text in a spreadsheet',
  (text) => {
    expect(cellsFor(text)).toEqual(Array(3).fill(`'${text}`));
  },
);

test.each(['résumé 🎂', 'a, "b"', 'two\nlines', '1 + 1 = 2'])('%j comes back as it was', (text) => {
  expect(cellsFor(text)).toEqual(Array(3).fill(text));
});
