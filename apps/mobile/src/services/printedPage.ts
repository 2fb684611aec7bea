/** A whole document for `printPage`. `body` is HTML, so the caller escapes what users wrote. */
export const printedPage = (title: string, style: string, body: string): string =>
  `<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">` +
  `<title>${title}</title><style>${style}</style></head><body>${body}</body></html>`;
