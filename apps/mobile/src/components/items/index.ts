export { describeItem, itemLook } from './itemLook';
export { ItemPicker } from './ItemPicker';
export { LetterSheet, useWriting } from './LetterSheet';
export { UploadProgress } from './UploadProgress';
export { useCanAdd } from './useCanAdd';
