import { blobSource, readCopy, readCopyFolder, type Copy } from '@sealpost/client/copies';
import { useRef } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Failure, Screen, Waiting } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { Gate } from './Gate';

const inFolder = (files: File[]) =>
  readCopyFolder(files.map((file) => ({ path: file.name, source: blobSource(file) })));

export function CopyPage() {
  const reading = useTask<Copy>();
  const zipInput = useRef<HTMLInputElement>(null);
  const folderInput = useRef<HTMLInputElement>(null);

  const onPicked =
    (read: (files: [File, ...File[]]) => Promise<Copy>) =>
    ({ currentTarget: input }: { currentTarget: HTMLInputElement }) => {
      const [first, ...others] = Array.from(input.files ?? []);
      input.value = '';
      if (first) void reading.run(() => read([first, ...others]));
    };

  if (reading.result) return <Gate copy={reading.result} onLeave={() => reading.stop()} />;
  return (
    <Screen icon="letter" title="Open this copy">
      <p>
        This page came with letters and files that somebody wanted kept. Show it where they are: the ZIP file,
        or the folder that this page is in.
      </p>
      <Failure error={reading.error} />
      {reading.busy ? (
        <Waiting />
      ) : (
        <>
          <Button icon="file" onPress={() => folderInput.current?.click()}>
            Choose the folder
          </Button>
          <Button look="plain" onPress={() => zipInput.current?.click()}>
            Choose the ZIP file
          </Button>
        </>
      )}
      <input
        ref={folderInput}
        id="folder"
        type="file"
        {...{ webkitdirectory: true }}
        hidden
        onChange={onPicked(inFolder)}
      />
      <input
        ref={zipInput}
        id="zip"
        type="file"
        accept=".zip,application/zip"
        hidden
        onChange={onPicked(([zip]) => readCopy(blobSource(zip)))}
      />
      <p class="muted">
        Your browser may speak of uploading. Nothing leaves this device: this page needs no internet, and
        cannot reach it.
      </p>
    </Screen>
  );
}
