import { isSound, itemTypeOf, type HeldFile } from '@sealpost/client';
import { useEffect, useState } from 'react';
import { Button, Loading, Notice } from '@/components/kit';
import { makePlainCopy } from '@/services/items/plainCopies';
import { uploads } from '@/store/items/uploads';
import { PhotoViewer, VideoViewer } from '../viewers';
import { SoundPlayer } from './SoundPlayer';

/** A larger one is decrypted only when the owner asks, since its copy needs that much room again. */
const AT_ONCE_BYTES = 100 * 1024 * 1024;

function Player({ pick }: { pick: HeldFile }) {
  // Typing the title makes a new `pick` at each key.
  const [held] = useState(pick);
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    const copying = makePlainCopy(held.file, uploads.readPick(held));
    copying.then(
      (copy) => setUri(copy.uri),
      () => setUri(null),
    );
    return () => void copying.then((copy) => copy.wipe()).catch(() => undefined);
  }, [held]);

  if (uri === undefined) return <Loading label="Getting it ready" />;
  if (uri === null)
    return <Notice kind="warning">This can’t be played here, so it may be incomplete.</Notice>;
  const Viewer = isSound(held.file)
    ? SoundPlayer
    : itemTypeOf(held.file) === 'video'
      ? VideoViewer
      : PhotoViewer;
  return <Viewer uri={uri} title="What you recorded" onUnplayable={() => setUri(null)} />;
}

/** Lets the owner see or hear what they have just recorded, before it is added. */
export function Playback({ pick }: { pick: HeldFile }) {
  const [wanted, setWanted] = useState(pick.file.plainBytes <= AT_ONCE_BYTES);
  return wanted ? (
    <Player pick={pick} />
  ) : (
    <Button variant="secondary" icon="play" label="Play it back" onPress={() => setWanted(true)} />
  );
}
