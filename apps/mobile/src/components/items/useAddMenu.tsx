import type { PickedFile } from '@sealpost/client';
import { formatDay } from '@sealpost/conditions';
import { useState } from 'react';
import { confirm, describeFailure, Loading, MenuSheet, toast } from '@/components/kit';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { pickDocuments, pickMedia } from '@/services/items/picker';
import { AccessRefused } from '@/services/recording/refusal';
import { systemCamera } from '@/services/recording/systemCamera';
import { uploads } from '@/store/items/uploads';
import type { RecordingKind } from '@/types/recording';
import { accessHelp } from './recording/accessHelp';
import { RecordingScreen } from './recording/RecordingScreen';
import { useCanAdd } from './useCanAdd';

const NAMES = { voice: 'Voice message', video: 'Video message', photo: 'Photo' };

const sayUnreadable = () =>
  toast.error('That could not be read. If it is stored in the cloud, download it first.');

async function explainCamera(failure: unknown) {
  const { text, action } = accessHelp;
  if (!(failure instanceof AccessRefused) || !action) return toast.error(describeFailure(failure));
  const question = {
    title: failure.message,
    message: text,
    confirmLabel: action.label,
    cancelLabel: 'Not now',
  };
  if (await confirm(question)) action.onPress();
}

/** The ways to add an item. `open` shows the upgrade prompt instead when the plan has no room for one. */
export function useAddMenu(onWrite: () => void) {
  const vault = useVault();
  const { timeZone } = useReader();
  const canAdd = useCanAdd();
  const [visible, setVisible] = useState(false);
  const [recording, setRecording] = useState<{ kind: RecordingKind; name: string }>();

  // A phone's picker closes first, and then takes its time over a large file or one in the cloud.
  const [fetching, setFetching] = useState(false);

  // The screen may be gone when the picker returns, so its files go to a store.
  async function waitFor(
    picking: Promise<PickedFile[]>,
    onFailure: (failure: unknown) => unknown = sayUnreadable,
  ) {
    const accountId = vault.contents.account.id;
    setFetching(true);
    await picking.then(
      (files) => uploads.holdPicked(files, accountId),
      (failure: unknown) => void onFailure(failure),
    );
    setFetching(false);
  }

  function record(kind: RecordingKind) {
    const name = `${NAMES[kind]}, ${formatDay(vault.now(), timeZone)}`;
    if (kind !== 'voice' && systemCamera) void waitFor(systemCamera(kind, name), explainCamera);
    else setRecording({ kind, name });
  }

  const open = () => setVisible(canAdd());

  const menu = (
    <>
      <MenuSheet
        title="Add to your vault"
        visible={visible}
        onClose={() => setVisible(false)}
        items={[
          {
            label: 'Write a message',
            hint: 'A letter, a wish, instructions',
            icon: 'create-outline',
            onPress: onWrite,
          },
          {
            label: 'Record your voice',
            hint: 'A story, a song, a few words',
            icon: 'mic-outline',
            onPress: () => record('voice'),
          },
          {
            label: 'Record a video',
            hint: systemCamera ? 'Up to 10 minutes' : 'Say it face to face',
            icon: 'videocam-outline',
            onPress: () => record('video'),
          },
          {
            label: 'Take a photo',
            hint: 'A moment, a drawing, a page',
            icon: 'camera-outline',
            onPress: () => record('photo'),
          },
          {
            label: 'Photos or videos',
            hint: 'Kept in their original quality',
            icon: 'images-outline',
            onPress: () => waitFor(pickMedia()),
          },
          {
            label: 'Documents or other files',
            hint: 'Up to 2 GB each',
            icon: 'document-text-outline',
            onPress: () => waitFor(pickDocuments()),
          },
        ]}
      />
      {recording && <RecordingScreen {...recording} onClose={() => setRecording(undefined)} />}
    </>
  );
  return { open, menu, progress: fetching && <Loading label="Waiting for your files" /> };
}
