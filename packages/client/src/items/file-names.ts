/** File systems allow 255 bytes; the rest is room for an extension, a copy's number and a browser's own suffix. */
const MAX_STEM_BYTES = 200;
/** Direction overrides can make `gpj.exe` read as `exe.jpg`. */
const HIDDEN = /[\u202A-\u202E\u2066-\u2069]/g;
const FORBIDDEN = /[\p{Cc}/\\:*?"<>|]/gu;
const WINDOWS_DEVICE = /^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i;

function split(name: string): [stem: string, extension: string] {
  const at = name.search(/(?!^)\.[^.\s]{1,10}$/);
  return at < 0 ? [name, ''] : [name.slice(0, at), name.slice(at)];
}

function shortened(stem: string): string {
  const characters = Array.from(stem).slice(0, MAX_STEM_BYTES);
  while (new TextEncoder().encode(characters.join('')).length > MAX_STEM_BYTES) characters.pop();
  return characters.join('');
}

/** The name to save an item under: its own without any path, or a message's title, in a form that every system takes. */
export function savedNameOf(item: { type: string; title: string; fileName: string }): string {
  const own =
    item.type === 'message' ? `${item.title}.txt` : item.fileName.split(/[/\\]/).pop() || item.title;
  const name = own
    .replace(HIDDEN, '')
    .replace(FORBIDDEN, '_')
    .replace(/^\s+|[\s.]+$/g, '');
  const [stem, extension] = split(name.replace(WINDOWS_DEVICE, '_') || 'file');
  return shortened(stem) + extension;
}

/** Gives each name back, numbered if it was seen before. Case and accents compare as on macOS and Windows. */
export function distinctNames(): (name: string) => string {
  const copies = new Map<string, number>();
  const folded = (name: string) => name.normalize('NFC').toLowerCase();
  return (name) => {
    const [stem, extension] = split(name);
    let copy = copies.get(folded(name)) ?? 1;
    let distinct = name;
    while (copies.has(folded(distinct))) distinct = `${stem} (${++copy})${extension}`;
    copies.set(folded(distinct), 1).set(folded(name), copy);
    return distinct;
  };
}
