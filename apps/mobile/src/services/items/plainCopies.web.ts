import type * as onPhone from './plainCopies';

export const HAND_OVER = { label: 'Download', icon: 'download-outline' } as const;

/** A copy's address is in our origin, so it never gets a type that can run script, such as HTML or SVG. */
export const inertType = (mimeType: string) =>
  /^(image|video|audio)\/[\w-]+$/.test(mimeType) ? mimeType : 'application/octet-stream';

const uris = new Set<string>();

function wipe(uri: string) {
  URL.revokeObjectURL(uri);
  uris.delete(uri);
}

export const wipePlainCopies = () => uris.forEach(wipe);

export const makePlainCopy: typeof onPhone.makePlainCopy = async ({ fileName, mimeType }, pieces) => {
  const blobs: Blob[] = [];
  for await (const piece of pieces) blobs.push(new Blob([piece]));
  const uri = URL.createObjectURL(new Blob(blobs, { type: inertType(mimeType) }));
  uris.add(uri);
  return {
    uri,
    handOver: async () =>
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click(),
    wipe: () => wipe(uri),
  };
};
