import { openRecord, sealRecord, type Key } from '@sealpost/sealing';
import * as z from 'zod';

/** In code points. It fills a row on a wide screen. */
const LONGEST = 120;

/** A letter's first line is often only "Dear Lily,", so this runs on over line breaks. */
export function firstLineOf(text: string): string {
  const start = Array.from(
    text
      .trimStart()
      .slice(0, 2000)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trimEnd(),
  );
  return start.length > LONGEST ? `${start.slice(0, LONGEST).join('').trimEnd()}…` : start.join('');
}

/** Bound to the version, so that a list never shows words which an edit took out. */
export const sealFirstLine = (itemKey: Key, versionId: string, text: string) =>
  sealRecord(itemKey, 'item-first-line', versionId, firstLineOf(text));

export const openFirstLine = (itemKey: Key, item: { versionId: string; encFirstLine?: string }) =>
  item.encFirstLine && openRecord(itemKey, 'item-first-line', item.versionId, item.encFirstLine, z.string());
