import { expect, test } from 'vitest';
import { viewOf } from './viewing';

test.each(['text/html', 'image/svg+xml', 'application/xhtml+xml', 'video/x+xml', 'video/mp4,text/html'])(
  'nothing is ever shown as %s',
  (mimeType) => {
    expect(viewOf({ type: 'document', mimeType })).toBeUndefined();
    expect(viewOf({ type: 'photo', mimeType })?.mimeType).toBe('image/jpeg');
    expect(viewOf({ type: 'video', mimeType })?.mimeType).toBe('video/mp4');
  },
);
