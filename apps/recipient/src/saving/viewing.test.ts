import { expect, test } from 'vitest';
import { rangeOf, viewOf } from './viewing';

test.each(['text/html', 'image/svg+xml', 'application/xhtml+xml', 'video/x+xml', 'video/mp4,text/html'])(
  'nothing is ever shown as %s',
  (mimeType) => {
    expect(viewOf({ type: 'document', mimeType })).toBeUndefined();
    expect(viewOf({ type: 'photo', mimeType })?.mimeType).toBe('image/jpeg');
    expect(viewOf({ type: 'video', mimeType })?.mimeType).toBe('video/mp4');
  },
);

test.each([
  [null, 0, 100],
  ['bytes=0-1', 0, 2],
  ['bytes=40-', 40, 100],
  ['bytes=40-999', 40, 100],
  ['bytes=-10', 90, 100],
])('a player asking for %s gets from %i up to %i', (header, start, end) => {
  expect(rangeOf(header, 100)).toEqual({ start, end });
});
