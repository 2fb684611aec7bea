// A page that is opened from a file has no service worker to stream through. Where the browser lets the user pick a
// place to write, nothing large is held whole. Elsewhere a file is put together first, as far as there is room.
import { CopyError } from '@sealpost/client/copies';
import { savedNameOf } from '@sealpost/client/recipient';
import { saveFromMemory, toBlob, writeWhole, zipOf, type Outgoing, type Transfer } from '@sealpost/saving';

/** Up to this size a file may be held in memory, so that a short video plays at once. */
export const HELD_BYTES = 100 * 1024 * 1024;

export const canWriteToDisk = () => 'showSaveFilePicker' in window;

function explainCancelling(error: unknown): never {
  throw error instanceof DOMException && error.name === 'AbortError'
    ? new Error('No place was chosen for it.')
    : error;
}

/** The file on the disk, or undefined if it is small or the browser offers no such place. */
async function writeIfLarge(file: Outgoing, transfer: Transfer): Promise<File | undefined> {
  if (file.sizeBytes <= HELD_BYTES) return undefined;
  const picked = await window.showSaveFilePicker?.({ suggestedName: file.fileName }).catch(explainCancelling);
  if (picked) await writeWhole(picked, file, transfer);
  return picked?.getFile();
}

export async function saveOne(file: Outgoing, transfer: Transfer): Promise<string | void> {
  const written = await writeIfLarge(file, transfer);
  return written ? `Saved as “${written.name}”.` : saveFromMemory(file, transfer);
}

/** A large one is saved first, and then shown from the disk. */
export async function blobToShow(file: Outgoing, type: string, transfer: Transfer): Promise<Blob> {
  const written = await writeIfLarge(file, transfer);
  return written ? written.slice(0, written.size, type) : toBlob(file, type, transfer);
}

export interface Saved {
  where: string;
  /** The files that the copy could not give. All the others were saved. */
  failures: { fileName: string; reason: string }[];
}

/** A folder that did not exist, so that no file of the user's is replaced. */
async function newFolder(parent: FileSystemDirectoryHandle, wanted: string) {
  for (let count = 1; ; count++) {
    const name = count === 1 ? wanted : `${wanted} (${count})`;
    const isFree = await parent.getDirectoryHandle(name).then(
      () => false,
      (error: DOMException) => error.name !== 'TypeMismatchError',
    );
    if (isFree) return parent.getDirectoryHandle(name, { create: true });
  }
}

async function saveIntoFolder(
  folder: FileSystemDirectoryHandle,
  files: Outgoing[],
  transfer: Transfer,
): Promise<Saved> {
  const failures: Saved['failures'] = [];
  let doneBytes = 0;
  for (const file of files) {
    const { fileName } = file;
    const onProgress = (bytes: number) => transfer.onProgress(doneBytes + bytes);
    try {
      await writeWhole(await folder.getFileHandle(fileName, { create: true }), file, {
        ...transfer,
        onProgress,
      });
    } catch (error) {
      await folder.removeEntry(fileName).catch(() => undefined);
      // Chromium will not make files of some kinds, such as shortcuts.
      if (error instanceof TypeError) failures.push({ fileName, reason: 'Save it with its own button.' });
      else if (error instanceof CopyError) failures.push({ fileName, reason: error.message });
      else throw error;
    }
    doneBytes += file.sizeBytes;
  }
  return { where: `Saved in the new folder “${folder.name}”.`, failures };
}

/** A ZIP cannot take back a file that it has begun, so it is made again without one that proves damaged. */
async function saveAsZip(
  name: string,
  files: Outgoing[],
  transfer: Transfer,
  failures: Saved['failures'] = [],
): Promise<Saved> {
  const zip = zipOf(`${name}.zip`, files);
  try {
    await saveFromMemory(zip, transfer);
    return { where: `Look for “${zip.fileName}” in your downloads.`, failures };
  } catch (error) {
    if (!(error instanceof CopyError) || !error.fileName) throw error;
    const { fileName, message: reason } = error;
    const others = files.filter((file) => file.fileName !== fileName);
    return saveAsZip(name, others, transfer, [...failures, { fileName, reason }]);
  }
}

/** As ordinary files, whose names must be distinct. */
export async function saveAll(title: string, files: Outgoing[], transfer: Transfer): Promise<Saved> {
  const name = savedNameOf({ type: 'file', title, fileName: '' });
  const parent = await window.showDirectoryPicker?.({ mode: 'readwrite' }).catch(explainCancelling);
  return parent
    ? saveIntoFolder(await newFolder(parent, name), files, transfer)
    : saveAsZip(name, files, transfer);
}
