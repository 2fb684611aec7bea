import type * as PdfJs from 'pdfjs-dist';
import { LIBRARIES } from './libraries';

const FOLDER = `${LIBRARIES}/pdfjs`;

export interface Pdf {
  pageCount: number;
  /** Counts from 1. */
  page(number: number): Promise<PdfPage>;
}

export interface PdfPage {
  /** Width over height. */
  aspectRatio: number;
  draw(widthPixels: number): Promise<HTMLCanvasElement>;
  text(): Promise<string>;
}

/** Safari draws nothing on a larger canvas. */
const MOST_PIXELS = 4096 * 4096;

function pageOf(page: PdfJs.PDFPageProxy): PdfPage {
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    aspectRatio: width / height,
    async draw(widthPixels) {
      const scale = Math.min(widthPixels / width, Math.sqrt(MOST_PIXELS / (width * height)));
      const viewport = page.getViewport({ scale });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      // Printing draws the same, but does not wait for a tab to be in front.
      await page.render({ canvas, viewport, intent: 'print' }).promise;
      page.cleanup();
      return canvas;
    },
    async text() {
      const reader = page.streamTextContent().getReader();
      let text = '';
      // `getTextContent` iterates the stream, which Safari cannot.
      for (let read; !(read = await reader.read()).done;)
        for (const { str, hasEOL } of read.value.items) text += hasEOL ? `${str}\n` : str;
      return text;
    },
  };
}

/** Opens a PDF until `signal` aborts. It runs none of the file's scripts, and rejects if the file needs a password. */
export async function openPdf(address: string, signal: AbortSignal): Promise<Pdf> {
  const library = `${FOLDER}/pdf.min.mjs`;
  const [pdfjs, data] = await Promise.all([
    import(/* @metro-ignore */ library) as Promise<typeof PdfJs>,
    fetch(address, { signal }).then((response) => response.arrayBuffer()),
  ]);
  signal.throwIfAborted();
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs`;
  const loading = pdfjs.getDocument({
    data,
    isEvalSupported: false,
    cMapUrl: `${FOLDER}/cmaps/`,
    iccUrl: `${FOLDER}/iccs/`,
    standardFontDataUrl: `${FOLDER}/standard_fonts/`,
    wasmUrl: `${FOLDER}/wasm/`,
  });
  signal.addEventListener('abort', () => void loading.destroy());
  const opened = await loading.promise;
  return { pageCount: opened.numPages, page: async (number) => pageOf(await opened.getPage(number)) };
}
