export { describeItem, itemLook } from './itemLook';
export { ItemPicker } from './ItemPicker';
export { UploadProgress } from './UploadProgress';
