import type { ItemMeta } from './records';
import { TEXT_LIMITS, type ItemType } from '@sealpost/contract';

// Systems often give no type at all, as Windows does for HEIC, so the extension counts too.
const PHOTO = { type: /^image\/(?!svg)/, name: /\.(jpe?g|png|gif|webp|avif|hei[cf]|tiff?|dng)$/i };
const VIDEO = { type: /^video\//, name: /\.(mp4|m4v|mov|webm|mkv|avi|3gp)$/i };
const SOUND = { type: /^audio\//, name: /\.(m4a|mp3|wav|aac|oga|ogg|opus|flac)$/i };
const TEXT = { type: /^text\/(plain|markdown|csv)/, name: /\.(txt|md|csv|log)$/i };
const PDF = { type: /^application\/pdf$/, name: /\.pdf$/i };
const DOCUMENT = {
  type: /pdf|msword|officedocument|opendocument|rtf/,
  name: /\.(pdf|docx?|xlsx?|pptx?|od[tsp]|rtf|pages|numbers)$/i,
};

const is = (kind: typeof PHOTO, { mimeType, fileName }: ItemMeta) =>
  kind.type.test(mimeType) || kind.name.test(fileName);

export const isPlainText = (file: ItemMeta) => is(TEXT, file);

export const isPdf = (file: ItemMeta) => is(PDF, file);

/** A voice recording or any other sound. Its item's type is `file`, so the server cannot tell it from one. */
export const isSound = (file: ItemMeta) => is(SOUND, file);

export function itemTypeOf(file: ItemMeta): ItemType {
  // A WebM or MP4 file may hold only sound.
  if (isSound(file)) return 'file';
  if (is(PHOTO, file)) return 'photo';
  if (is(VIDEO, file)) return 'video';
  return is(DOCUMENT, file) || is(TEXT, file) ? 'document' : 'file';
}

export function suggestedTitle(fileName: string): string {
  const stem = fileName.replace(/^.*[/\\]/, '').replace(/(.)\.\w{1,8}$/, '$1');
  return Array.from(stem).slice(0, TEXT_LIMITS.title).join('');
}
