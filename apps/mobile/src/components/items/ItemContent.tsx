import { isPdf, isPlainText, isSound, savedNameOf, type Item } from '@sealpost/client';
import { formatSize } from '@sealpost/contract';
import { useState, type ComponentType } from 'react';
import { EmptyState, Notice } from '@/components/kit';
import { useDecrypted } from '@/hooks/useDecrypted';
import { useAddFirstLine, useAddThumbnail } from '@/hooks/useThumbnail';
import { asAddress, asText } from '@/services/items/receivers';
import { isReadable } from '@/services/items/plainText';
import { DecryptionStatus } from './DecryptionStatus';
import { itemLook } from './itemLook';
import { LetterText } from './letters/LetterText';
import { canShowPdf, PdfViewer } from './PdfViewer';
import { SoundPlayer } from './recording/SoundPlayer';
import { PhotoViewer, TextViewer, VideoViewer, type MediaViewerProps } from './viewers';

/** Anything larger is downloaded only when the owner asks. */
const OPEN_AT_ONCE_BYTES = 25 * 1024 * 1024;
const LONGEST_TEXT_BYTES = 256 * 1024;

const NoPreview = ({ item, title }: { item: Item; title: string }) => (
  <EmptyState
    {...itemLook(item.type)}
    title={title}
    message="The file is intact. Save it to open it in another app."
  />
);

function TextContent({ item }: { item: Item }) {
  const decrypting = useDecrypted(item, asText, { atOnce: true });
  const { state } = decrypting;
  useAddFirstLine(item, state.status === 'done' ? state.value : undefined);
  if (state.status !== 'done') return <DecryptionStatus decrypting={decrypting} />;
  if (item.type === 'message') return <LetterText text={state.value} />;
  if (!isReadable(state.value)) return <NoPreview item={item} title="This text can’t be shown here" />;
  return state.value ? <TextViewer text={state.value} /> : <Notice>This file is empty.</Notice>;
}

function viewerOf({ type, meta }: Item) {
  if (isSound(meta)) return SoundPlayer;
  if (type === 'photo') return PhotoViewer;
  if (type === 'video') return VideoViewer;
  return isPdf(meta) && canShowPdf() ? PdfViewer : undefined;
}

function MediaContent({ item, Viewer }: { item: Item; Viewer: ComponentType<MediaViewerProps> }) {
  const decrypting = useDecrypted(item, asAddress, { atOnce: item.plainBytes <= OPEN_AT_ONCE_BYTES });
  const [unplayable, setUnplayable] = useState<string>();
  const { state, start } = decrypting;
  useAddThumbnail(item, state.status === 'done' ? state.value : undefined);
  if (state.status === 'idle') {
    return (
      <EmptyState
        {...itemLook(item.type)}
        title={`Showing this ${item.type} downloads up to ${formatSize(item.plainBytes)}`}
        action={{ label: 'Show it', onPress: start }}
      />
    );
  }
  if (state.status !== 'done') return <DecryptionStatus decrypting={decrypting} cancellable />;
  const uri = state.value;
  if (unplayable === uri)
    return <NoPreview item={item} title={`This ${item.type} can’t be shown on this device`} />;
  return <Viewer uri={uri} title={item.title} onUnplayable={() => setUnplayable(uri)} />;
}

const DamageNotice = () => (
  <Notice kind="error" title="The server’s copy of this is damaged">
    It can’t be opened, and packages that hold it wait until it is mended. Ask the person who runs your server
    to put it back from a backup. Or add it again, put the new one in those packages, and delete this one.
  </Notice>
);

export function ItemContent({ item }: { item: Item }) {
  if (item.damaged) return <DamageNotice />;
  const Viewer = viewerOf(item);
  if (Viewer) return <MediaContent item={item} Viewer={Viewer} />;
  if (item.type === 'message' || (isPlainText(item.meta) && item.plainBytes <= LONGEST_TEXT_BYTES))
    return <TextContent item={item} />;
  return (
    <EmptyState
      {...itemLook(item.type)}
      title="This opens in another app"
      message={`Save “${savedNameOf({ ...item, ...item.meta })}” to see it.`}
    />
  );
}
