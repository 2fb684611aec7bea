import type { QueuedUpload } from '@sealpost/client';
import { useEffect, useState } from 'react';
import { Loading, Notice } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { uploads } from '@/store/items/uploads';
import { TextViewer } from './viewers';

/** The text of an edit that is only on this device. Give it the upload's id as its `key`. */
export function QueuedText({ queued }: { queued: QueuedUpload }) {
  const vault = useVault();
  const [text, setText] = useState<string | null>();
  useEffect(() => {
    uploads.readMessage(vault, queued).then(
      (message) => setText(message.text),
      () => setText(null),
    );
  }, [vault, queued]);
  if (text === undefined) return <Loading label="Decrypting" />;
  if (text === null)
    return <Notice kind="error">Your changes can no longer be read from this device.</Notice>;
  return <TextViewer text={text} />;
}
