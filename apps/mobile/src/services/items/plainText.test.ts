import fc from 'fast-check';
import { isReadable, textBlocks } from './plainText';

const long = 'word '.repeat(30).trim();

test.each([
  ['a short letter stays in one piece', 'Dear Ana,\r\n\r\nHello.\r\n', ['Dear Ana,\n\nHello.']],
  ['the gap between paragraphs is kept', `${long}\n\n${long}`, [long, ' ', long]],
  ['an empty text has no blocks', '', []],
])('%s', (_, text, blocks) => expect(textBlocks(text)).toEqual(blocks));

test('blocks are never tall, lose no letter and split no emoji', () => {
  const stretch = fc
    .tuple(fc.constantFrom('a', 'word ', '\n', 'a\r\n', '🎂', 'नमस्ते '), fc.nat(5000))
    .map(([piece, times]) => piece.repeat(times));
  fc.assert(
    fc.property(fc.array(stretch, { maxLength: 4 }), (stretches) => {
      const blocks = textBlocks(stretches.join(''));
      const bare = (texts) => texts.join('').replace(/\s/g, '');
      const fits = (block) =>
        [...block].length <= 4001 && block.split('\n').length <= 40 && !/\p{Surrogate}/u.test(block);
      return bare(blocks) === bare(stretches) && blocks.every(fits);
    }),
    { seed: 6, numRuns: 40 },
  );
});

test.each([
  ['utf8', true],
  ['latin1', false],
  ['utf16le', false],
])('a file saved as %s is shown: %s', (encoding, shown) => {
  expect(isReadable(new TextDecoder().decode(Buffer.from('Café', encoding)))).toBe(shown);
  if (encoding === 'utf16le') expect(isReadable(Buffer.from('Tea', encoding).toString())).toBe(false);
});
