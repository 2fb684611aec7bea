// A keepsake's page. It has no script and names no server, so that it still opens when both are long gone.
import { renderToString } from 'preact-render-to-string';
import { theme } from '../../theme';
import { arrange, Arrangement, captionOf, Sheet, type Cover } from '../reading/Arrangement';
import { FileHeading } from '../reading/FileCard';
import type { ShownItem } from '../reading/shown-item';
import contentsCss from '../styles/contents.css' with { type: 'text' };
import pageCss from '../styles/page.css' with { type: 'text' };

export const ORIGINALS = 'Originals';

export interface KeptItem extends Pick<
  ShownItem,
  'type' | 'mimeType' | 'title' | 'fileName' | 'sizeBytes' | 'writtenAt'
> {
  /** Of a letter. */
  writing?: string;
  /** The path of a copy to show, where few browsers can draw the original. */
  shownAs?: string;
}

export interface KeepsakeCover extends Cover {
  /** Who sealed it, and when. */
  origin: string;
}

const addressOf = (path: string) => path.split('/').map(encodeURIComponent).join('/');
const original = ({ fileName }: KeptItem) => addressOf(`${ORIGINALS}/${fileName}`);

function photo(item: KeptItem) {
  const src = item.shownAs ? addressOf(item.shownAs) : original(item);
  const caption = captionOf(item.title);
  return (
    <figure>
      <a class="frame" href={src}>
        <img src={src} alt={item.title} loading="lazy" />
      </a>
      {caption && <figcaption dir="auto">{caption}</figcaption>}
    </figure>
  );
}

const recording = (Player: 'audio' | 'video') => (item: KeptItem) => (
  <article class="recording">
    <Player src={original(item)} controls preload="metadata" aria-label={item.title} />
    <h3 dir="auto">
      <a href={original(item)}>{item.title}</a>
    </h3>
  </article>
);

const file = (item: KeptItem) => (
  <a class="enclosure" href={original(item)}>
    <FileHeading {...item} />
  </a>
);

export function keepsakePage({ origin, ...cover }: KeepsakeCover, items: KeptItem[]): string {
  const { letters, photos, voices, videos, files } = arrange(items);
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
        <title>{`${cover.title}, from ${cover.from}`}</title>
        <style dangerouslySetInnerHTML={{ __html: theme + pageCss + contentsCss }} />
      </head>
      <body>
        <main>
          <Arrangement
            {...cover}
            letters={letters.map((letter) => (
              <Sheet
                key={letter.fileName}
                title={letter.title}
                writtenAt={letter.writtenAt}
                text={letter.writing}
              />
            ))}
            photos={photos.map(photo)}
            voices={voices.map(recording('audio'))}
            videos={videos.map(recording('video'))}
            files={files.map(file)}
          >
            <footer class="colophon muted">
              <p>{origin}</p>
              <p class="on-screen">
                Everything here is also in the folder “{ORIGINALS}”, beside this page. Keep the two together,
                and keep a copy somewhere else. If pictures are missing, unpack the ZIP file first.
              </p>
            </footer>
          </Arrangement>
        </main>
      </body>
    </html>
  );
  return `<!doctype html>\n${renderToString(page)}`;
}
