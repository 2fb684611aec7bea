/** What this needs of libheif-js. It is under the LGPL, so it stays a file of its own, which the caller loads. */
export interface Libheif {
  HeifDecoder: new () => { decoder: unknown; decode(bytes: Uint8Array): HeifImage[] };
  heif_context_free(context: unknown): void;
}

interface HeifImage {
  get_width(): number;
  get_height(): number;
  is_primary(): boolean;
  display(into: ImageData, done: (drawn: ImageData | null) => void): void;
  free(): void;
}

/** The brands of HEVC pictures in ISO/IEC 23008-12. AVIF shares the container, but none of these. */
const HEVC_BRAND = /^(....)*(hei[cxms]|hev[cxms])/s;

/** Goes by the content, since systems often give a HEIC file no type, or the name of a JPEG. */
export async function isHeic(file: Blob): Promise<boolean> {
  const start = new Uint8Array(await file.slice(0, 128).arrayBuffer());
  const box = String.fromCharCode(...start.subarray(0, start[3]));
  return box.startsWith('ftyp', 4) && HEVC_BRAND.test(box);
}

/** The file's main picture as a JPEG, the right way up. */
export async function decodeHeic(libheif: Libheif, file: Blob): Promise<Blob> {
  const reader = new libheif.HeifDecoder();
  const images = reader.decode(new Uint8Array(await file.arrayBuffer()));
  try {
    const main = images.find((image) => image.is_primary()) ?? images[0];
    const pixels =
      main &&
      (await new Promise<ImageData | null>((resolve) =>
        main.display(new ImageData(main.get_width(), main.get_height()), resolve),
      ));
    if (!pixels) throw new Error('This HEIC file is damaged.');
    const canvas = new OffscreenCanvas(pixels.width, pixels.height);
    canvas.getContext('2d')?.putImageData(pixels, 0, 0);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
  } finally {
    images.forEach((image) => image.free());
    libheif.heif_context_free(reader.decoder);
  }
}
