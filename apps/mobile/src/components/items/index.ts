export { ItemPicker } from './ItemPicker';
export { ItemLines, ItemTile } from './ItemTile';
export { isInPackage, placeInPackage, useDraftSubjects, useHasDraft } from './letters/drafts';
export { NewLetter, useWriting } from './letters/NewLetter';
export { UploadProgress } from './UploadProgress';
export { useCanAdd } from './useCanAdd';
