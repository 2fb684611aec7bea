/** Bytes that are not UTF-8 decode to the replacement character, or in UTF-16 to a NUL beside each letter. */
export const isReadable = (text: string) => !text.includes('\uFFFD') && !text.includes('\0');

/** A run of short lines, or else a paragraph. A very long one is cut, at a space if it has any. */
const BLOCK = /(?:.{0,80}(?:\n|$)){1,40}|.{1,4000}(?:\n|$)|.{1,4000} |.{1,4000}/gu;

/** iOS draws nothing for one very tall text, so a long one is shown as several, one under the other. */
export const textBlocks = (text: string): string[] =>
  (text.replace(/\r\n?|[\u2028\u2029]/g, '\n').match(BLOCK) ?? [])
    .filter(Boolean)
    // An empty last line would take up no room.
    .map((block) => block.replace(/\n$/, '').replace(/(^|\n)$/, '$1 '));
