// Draws the app's icons into ../assets. Run with `npm run icons -w @sealpost/mobile`.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const BLUE = '#006CE3';

/** An envelope closed by a seal with a keyhole, in white on nothing, centred on a 1024 square. */
const envelope = (scale: number) => `
  <mask id="cuts" maskUnits="userSpaceOnUse" x="0" y="0" width="1024" height="1024">
    <rect x="192" y="288" width="640" height="448" rx="64" fill="white"/>
    <path d="M192 328 512 552 832 328" fill="none" stroke="black" stroke-width="26"/>
    <circle cx="512" cy="540" r="112" fill="black"/>
    <circle cx="512" cy="518" r="34" fill="white"/>
    <path d="M498 530h28l14 66h-56z" fill="white"/>
  </mask>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <rect width="1024" height="1024" fill="white" mask="url(#cuts)"/>
  </g>`;

const ground = (radius: number) => `<rect width="1024" height="1024" rx="${radius}" fill="${BLUE}"/>`;

const pictures = [
  { name: 'icon', pixels: 1024, shapes: ground(0) + envelope(1) },
  // Android crops an adaptive icon to a circle of 61% of its width.
  { name: 'icon-foreground', pixels: 1024, shapes: envelope(0.68) },
  { name: 'splash', pixels: 512, shapes: ground(230) + envelope(1) },
  { name: 'favicon', pixels: 96, shapes: ground(230) + envelope(1.2) },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, pixels, shapes } of pictures) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<svg viewBox="0 0 1024 1024" style="position:fixed;inset:0">${shapes}</svg>`);
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
