import type { Page } from '@playwright/test';

/** More than a page is willing to hold in memory. */
export const LARGE = 33 * 1024 * 1024;

function record() {
  const canvas = document.createElement('canvas');
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const paint = setInterval(() => canvas.getContext('2d')?.fillRect(Date.now() % 300, 50, 9, 9), 30);
  return new Promise<number[]>((resolve) => {
    recorder.onstart = () => setTimeout(() => recorder.stop(), 1000);
    recorder.ondataavailable = async ({ data }) => {
      clearInterval(paint);
      resolve([...new Uint8Array(await data.arrayBuffer())]);
    };
    recorder.start();
  });
}

/** A second of WebM, 300 pixels wide, followed by an EBML Void element of `paddingBytes`. */
export async function webm(page: Page, paddingBytes = 0) {
  const padding = Buffer.alloc(9 + paddingBytes);
  padding.writeUInt16BE(0xec01);
  padding.writeUInt32BE(paddingBytes, 5);
  return Buffer.concat([Buffer.from(await page.evaluate(record)), padding]);
}

/** Silence, at 8,000 one-byte samples a second. */
export function wav(bytes: number) {
  const file = Buffer.alloc(bytes, 128);
  file.write('RIFF....WAVEfmt ');
  file.write('1000000001000100401f0000401f00000100080064617461', 16, 'hex');
  file.writeUInt32LE(bytes - 8, 4);
  file.writeUInt32LE(bytes - 44, 40);
  return file;
}
