import { openPdf, type Pdf } from '@sealpost/viewing';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button, Column, radius, Text, useTheme } from '@/components/kit';
import type { MediaViewerProps } from './viewers';

/** Sharp on a wide window, and when a phone is pinched to about twice the size. */
const PAGE_PIXELS = 1600;
const NEAR = { scrollMargin: '100%' } as IntersectionObserverInit;
/** So that what follows the pages on the screen stays within reach. */
const FIRST_PAGES = 3;
const A4 = 210 / 297;

export const canShowPdf = () => true;

/** Drawn only while it is near the screen, since a page takes 14 MB. */
function Page({ pdf, number }: { pdf: Pdf; number: number }) {
  const { colours } = useTheme();
  const paper = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const [failed, setFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(A4);

  useEffect(() => {
    const observer = new IntersectionObserver((all) => setNear(all.at(-1)?.isIntersecting ?? false), NEAR);
    if (paper.current) observer.observe(paper.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!near) return;
    const holder = paper.current;
    let wanted = true;
    async function show() {
      const page = await pdf.page(number);
      setAspectRatio(page.aspectRatio);
      const [canvas, text] = await Promise.all([page.draw(PAGE_PIXELS), page.text()]);
      // A screen reader reads what a canvas holds.
      canvas.textContent = text;
      Object.assign(canvas.style, { display: 'block', width: '100%' });
      if (wanted) holder?.replaceChildren(canvas);
    }
    show().catch(() => wanted && setFailed(true));
    return () => {
      wanted = false;
      holder?.replaceChildren();
    };
  }, [near, pdf, number]);

  const place = `Page ${number} of ${pdf.pageCount}`;
  const edge = { border: `1px solid ${colours.border}`, borderRadius: radius.control, overflow: 'hidden' };
  return (
    <Column gap="xs">
      <div
        ref={paper}
        role="group"
        aria-label={place}
        style={{ ...edge, aspectRatio, background: 'white' }}
      />
      <Text variant="caption" colour={failed ? 'error' : 'muted'} centred aria-hidden={!failed}>
        {failed ? `${place} can’t be shown here.` : place}
      </Text>
    </Column>
  );
}

/** Draws the pages itself, since a phone's browser shows a framed PDF as one page or none. */
export function PdfViewer({ uri, onUnplayable }: MediaViewerProps) {
  const [pdf, setPdf] = useState<Pdf>();
  const [all, setAll] = useState(false);
  const fail = useLatestCallback(onUnplayable);
  useEffect(() => {
    const closing = new AbortController();
    openPdf(uri, closing.signal).then(setPdf, () => closing.signal.aborted || fail());
    return () => closing.abort();
  }, [uri, fail]);

  if (!pdf) return <ActivityIndicator aria-label="Opening the document" />;
  const length = all ? pdf.pageCount : Math.min(pdf.pageCount, FIRST_PAGES);
  return (
    <Column>
      {Array.from({ length }, (_, index) => (
        <Page key={index} pdf={pdf} number={index + 1} />
      ))}
      {length < pdf.pageCount && (
        <Button variant="secondary" label={`Read all ${pdf.pageCount} pages`} onPress={() => setAll(true)} />
      )}
    </Column>
  );
}
