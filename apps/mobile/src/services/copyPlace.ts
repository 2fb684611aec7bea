import { distinctNames, type PreparedCopy } from '@sealpost/client';
import { Directory, FileMode, type File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Writes the copy there, and says where to find it. If it fails, no file is left that could pass for whole. */
export type CopyPlace = (transfer: {
  signal: AbortSignal;
  onProgress(bytes: number): void;
}) => Promise<string>;

export const KEEP_OPEN = 'Keep Sealpost open until it has finished.';
export const FINISHED = 'The copy is saved';

const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const AWAKE_TAG = 'copy';

/** Android's handle on a provider's file can be closed by the garbage collector, so none is kept between writes. */
function append(file: File, bytes: Uint8Array) {
  try {
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  } catch (cause) {
    throw new Error('It could not be written to that folder, which may be full. Try another.', { cause });
  }
}

function freeNameIn(folder: Directory, wanted: string): string {
  const distinct = distinctNames();
  for (const { name } of folder.list()) distinct(name);
  return distinct(wanted);
}

/**
 * Asks for a folder, which can be on a USB stick. The share sheet would need room for the copy twice over.
 * The system's own download cannot write to such a folder on Android. Undefined if none is chosen.
 */
export async function chooseCopyPlace({ fileName, pieces }: PreparedCopy): Promise<CopyPlace | undefined> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    CANCELLED.includes(error.code ?? '') ? undefined : Promise.reject(error),
  );
  if (!folder) return undefined;
  return async ({ signal, onProgress }) => {
    const name = freeNameIn(folder, fileName);
    const file = folder.createFile(name, 'application/zip');
    try {
      await activateKeepAwakeAsync(AWAKE_TAG);
      let doneBytes = 0;
      for await (const piece of pieces(signal)) {
        if (signal.aborted) throw new Error('Stopped.');
        append(file, piece);
        onProgress((doneBytes += piece.length));
      }
      return `“${name}” is in the folder that you chose.`;
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    } finally {
      // Android rejects this once the app has left the screen, when there is nothing to undo.
      await deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
    }
  };
}
