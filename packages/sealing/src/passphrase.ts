export const MIN_PASSPHRASE_LENGTH = 12;

/**
 * Makes one passphrase of what different keyboards produce for the same keystrokes: composed or decomposed
 * accents, "smart" quotes and dashes (which NFKC leaves apart), and the space that autocomplete appends.
 * This is part of the stored format: changing it locks people out.
 */
export const normalisePassphrase = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[‘’‚‛‹›ʼ]/g, "'")
    .replace(/[“”„‟«»]/g, '"')
    .replace(/—/g, '--')
    .replace(/[‐‒–−]/g, '-')
    .trim();

export const isLongEnough = (passphrase: string) =>
  Array.from(normalisePassphrase(passphrase)).length >= MIN_PASSPHRASE_LENGTH;
