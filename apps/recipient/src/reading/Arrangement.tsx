// How a delivery is laid out. There is no state here, so a keepsake's page is written from the same parts.
import type { ComponentChildren } from 'preact';
import { day } from '../parts/wording';
import { Heading, type HeadingProps } from './Heading';
import type { ShownItem } from './shown-item';
import { viewOf } from './viewing';

type Arranged = Pick<ShownItem, 'type' | 'mimeType'>;

/** A delivery's own words. */
export type Cover = Omit<HeadingProps, 'heading'>;

function placeOf(item: Arranged) {
  if (item.type === 'message') return 'letter';
  const kind = viewOf(item)?.kind;
  return kind === undefined || kind === 'pdf' ? 'file' : kind;
}

export function arrange<Item extends Arranged>(items: Item[]) {
  const inPlace = (place: ReturnType<typeof placeOf>) => items.filter((item) => placeOf(item) === place);
  return {
    letters: inPlace('letter'),
    photos: inPlace('photo'),
    voices: inPlace('audio'),
    videos: inPlace('video'),
    files: inPlace('file'),
  };
}

/** A camera's name for a photo, such as IMG_4032, is no caption. */
export const captionOf = (title: string) => (/^\S*[a-z_-]\d{4}\S*$/i.test(title) ? '' : title);

interface ArrangementProps
  extends HeadingProps, Record<keyof ReturnType<typeof arrange>, ComponentChildren[]> {
  children?: ComponentChildren;
}

const Part = ({ name, look, children }: { name: string; look: string; children: ComponentChildren[] }) =>
  children.length > 0 && (
    <section class="part">
      <h2>{name}</h2>
      <div class={look}>{children}</div>
    </section>
  );

export function Arrangement(props: ArrangementProps) {
  const { letters, photos, voices, videos, files, children, ...cover } = props;
  const recordings = [voices.length > 0 && 'listen to', videos.length > 0 && 'watch'].filter(Boolean);
  return (
    <div class="reading">
      <Heading {...cover} />
      {letters}
      <Part name={photos.length === 1 ? 'A photo' : 'Photos'} look="gallery" children={photos} />
      <Part name={`To ${recordings.join(' and ')}`} look="stack" children={[...voices, ...videos]} />
      <Part name="Enclosed" look="stack" children={files} />
      {children}
    </div>
  );
}

interface SheetProps extends Pick<ShownItem, 'title' | 'writtenAt'> {
  text: string | undefined;
  children?: ComponentChildren;
}

export const Sheet = ({ title, writtenAt, text, children }: SheetProps) => (
  <article class="letter">
    {writtenAt && <p class="dateline">Written on {day(writtenAt)}</p>}
    <h2 dir="auto">{title}</h2>
    {text !== undefined && (
      <p class="writing" dir="auto">
        {text}
      </p>
    )}
    {children}
  </article>
);
