const DIGIT = /\p{Nd}/u;

/** Unicode gives each script's digits in order from zero. Some sets follow one another with no gap. */
function valueOf(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (code - first) % 10;
}

/** Writes the digits of any script as 0 to 9. An Arabic or Persian number pad has no others. */
export const asciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => String(valueOf(digit)));
