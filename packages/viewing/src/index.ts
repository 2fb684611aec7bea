export { heicAsJpeg, showablePicture } from './heic';
export { isHeic } from './heic-decoding';
export { openPdf, type Pdf } from './pdf';
