export { describeItem, itemLook } from './itemLook';
export { ItemPicker } from './ItemPicker';
export { LetterSheet, useRoomForLetter, useWriting } from './LetterSheet';
export { UploadProgress } from './UploadProgress';
