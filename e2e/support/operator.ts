import { runTask, type TaskCall } from '@sealpost/server/cli/tasks';
import { backUp } from '@sealpost/server/workflows/backups/back-up';
import { onTestFinished } from 'vitest';
import { scratchFolder } from './programs';
import type { World } from './world';

export function newFolder() {
  const { path, remove } = scratchFolder();
  onTestFinished(remove);
  return path;
}

export async function backupOf(world: World) {
  const folder = newFolder();
  await world.settle();
  await backUp(world.context, folder, { withBlobs: true }, () => undefined);
  return folder;
}

/** What a command prints, whether or not it fails. */
export async function said(world: World, call: TaskCall) {
  const lines: string[] = [];
  await runTask(world.context, call, (line) => lines.push(line)).catch((error) => lines.push(error.message));
  return lines.join('\n');
}
