import { programPath } from '../services/find';

/** Once for all files, since two that installed it at the same time would get in each other's way. */
export async function setup() {
  await programPath('initdb', 'postgresql');
}
