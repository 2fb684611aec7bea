import type { Contents } from '@sealpost/client';
import { unparse } from 'papaparse';

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet would run a cell that starts like this, in any width of character, as a formula. */
const FORMULA = /^\s*[=+\-@＝＋－＠\t\r]/;

export function itemListCsv({ items, packages }: Pick<Contents, 'items' | 'packages'>): string {
  const packageNames = new Map<string, string[]>(items.map(({ id }) => [id, []]));
  for (const { name, itemIds } of packages) for (const id of itemIds) packageNames.get(id)?.push(name);
  const data = items.map(({ id, title, type, meta, plainBytes, createdAt }) => [
    title,
    type,
    meta.fileName,
    plainBytes,
    createdAt,
    packageNames.get(id)?.join('; '),
  ]);
  const fields = ['Title', 'Type', 'File name', 'Size in bytes', 'Added', 'Packages'];
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA });
}
