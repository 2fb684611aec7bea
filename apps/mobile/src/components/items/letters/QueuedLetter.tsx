import type { QueuedUpload } from '@sealpost/client';
import { useEffect, useState } from 'react';
import { Loading, Notice } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { uploads } from '@/store/items/uploads';
import { LetterText } from './LetterText';

/** A letter or an edit that is only on this device. Give it the upload's id as its `key`. */
export function QueuedLetter({ queued }: { queued: QueuedUpload }) {
  const vault = useVault();
  const [text, setText] = useState<string | null>();
  useEffect(() => {
    uploads.readMessage(vault, queued).then(
      (message) => setText(message.text),
      () => setText(null),
    );
  }, [vault, queued]);
  if (text === undefined) return <Loading label="Decrypting" />;
  if (text === null) return <Notice kind="error">This text can no longer be read from this device.</Notice>;
  return <LetterText text={text} />;
}
