import { coverSheet } from './coverSheet';

const sheetFor = (recipient: string, sender: string, labels: string[]) =>
  coverSheet({ recipient, sender, printedOn: '11 January 2027', slips: labels.map((label) => ({ label })) });

test('it names the files, the steps and every slip', () => {
  const labels = ['For Lily, on 6 September 2040', 'For Lily, after Ann’s death'];
  const sheet = sheetFor('Lily', 'Ann', labels);
  const files = ['Sealed copy for', 'Open.html', 'README.txt', 'read-copy.mjs'];
  const steps = ['Unpack it', 'Choose the folder', 'type its 12 words', 'try an older one'];
  for (const words of [...files, ...steps, '2 slips', ...labels]) expect(sheet).toContain(words);
});

test('names and labels stay text', () => {
  const sheet = sheetFor('<img src=x>', '<script>', ['<iframe>']);
  expect(sheet).not.toMatch(/<(img|script|iframe)/);
  for (const text of ['&lt;img src=x&gt;', '&lt;script&gt;', '&lt;iframe&gt;']) expect(sheet).toContain(text);
});
