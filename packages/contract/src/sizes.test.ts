import { expect, test } from 'vitest';
import { formatSize } from './sizes';

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [999, '999 bytes'],
  [1000, '1 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [2.44 * 1024 ** 2, '2.4 MB'],
  [200 * 1024 ** 3, '200 GB'],
])('%d bytes read as %s', (bytes, text) => expect(formatSize(bytes)).toBe(text));
