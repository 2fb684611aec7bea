export { heicAsJpeg, showablePicture } from './heic';
export { isHeic } from './heic-decoding';
