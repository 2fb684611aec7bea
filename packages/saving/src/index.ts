export { zipOf, type Outgoing } from './content';
export { IN_MEMORY_BYTES, toBlob, withProgress, type Transfer } from './in-page';
export { keepApp } from './keep-app';
export { writeWhole } from './picked-file';
export { streamingAddress } from './play';
export { startRelay } from './relayed';
export { save, saveFromMemory } from './save';
