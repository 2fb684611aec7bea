export { textOf, type EditBase, type Message } from './actions';
export { deletionOutlook } from './deletion';
export * from './device';
export { isPdf, isPlainText, isSound, itemTypeOf, suggestedTitle } from './file-kinds';
export { inNaturalOrder } from './natural-order';
export { problemWith } from './picks';
export { createUploadQueue, type UploadQueue } from './queue';
export type {
  HeldFile,
  QueuedUpload,
  QueueEvents,
  UploadProgress,
  Uploads,
  UploadStatus,
} from './queue-state';
export type { ItemMeta } from './records';
export { UPLOAD_CHUNK_BYTES, type Upload } from './upload';
