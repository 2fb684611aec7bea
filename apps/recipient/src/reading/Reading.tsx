import type { ComponentChildren } from 'preact';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { useStartHere } from '../parts/layout';
import { arrange, Arrangement, type Cover } from './Arrangement';
import { FileCard } from './FileCard';
import { Letter } from './Letter';
import { Lightbox } from './Lightbox';
import { Photo } from './Photo';
import { Recording } from './Recording';
import type { ShownItem } from './shown-item';

const ITEMS_A_FRAME = 12;
/** Up to this many, photos are drawn too large for a thumbnail to do. */
const FEW_PHOTOS = 8;

interface ReadingProps extends Cover {
  /** The same array at every render. */
  items: ShownItem[];
  /** What comes last, such as a way to save it all. */
  children?: ComponentChildren;
}

/** An opened delivery, wherever its bytes come from: letters, photos, voice and video, then other files. */
export function Reading({ items, children, ...cover }: ReadingProps) {
  const [enlarged, setEnlarged] = useState<number>();
  const { gallery, ...cards } = useMemo(() => {
    const { letters, photos, voices, videos, files } = arrange(items);
    const isFew = photos.length <= FEW_PHOTOS;
    const recording = (item: ShownItem) => <Recording key={item.id} item={item} />;
    return {
      gallery: photos,
      letters: letters.map((item) => <Letter key={item.id} item={item} />),
      photos: photos.map((item, index) => (
        <Photo key={item.id} item={item} isLarge={isFew} onPress={() => setEnlarged(index)} />
      )),
      voices: voices.map(recording),
      videos: videos.map(recording),
      files: files.map((item) => <FileCard key={item.id} item={item} />),
    };
  }, [items]);

  // A long package is drawn a little at a time, so that its top can be used at once.
  const [drawn, setDrawn] = useState(ITEMS_A_FRAME);
  useEffect(() => {
    if (drawn < items.length) setDrawn(drawn + ITEMS_A_FRAME);
  }, [drawn, items]);

  return (
    <Arrangement
      {...cover}
      heading={useStartHere()}
      letters={cards.letters.slice(0, drawn)}
      photos={cards.photos.slice(0, drawn)}
      voices={cards.voices.slice(0, drawn)}
      videos={cards.videos.slice(0, drawn)}
      files={cards.files.slice(0, drawn)}
    >
      {enlarged !== undefined && <Lightbox photos={gallery} index={enlarged} onChange={setEnlarged} />}
      {children}
    </Arrangement>
  );
}
