import { Refusal } from '@sealpost/contract';
import { joinPieces } from '@sealpost/sealing';
import { expect, test, vi } from 'vitest';
import { Unreachable } from '../http/api';
import { downloadOf } from './download';

const downloadBy = (call: ReturnType<typeof vi.fn<() => Promise<never>>>) =>
  downloadOf({ call, urlOf: () => '' }, { id: 'id', ticket: 'ticket', sizeBytes: 3 });

test('a request that drops or comes short is made again, and one that is refused ends the copy', async () => {
  const flaky = vi
    .fn()
    .mockRejectedValueOnce(new Unreachable())
    .mockResolvedValueOnce(Uint8Array.of(1))
    .mockResolvedValueOnce(Uint8Array.of(1, 2, 3));
  expect(await joinPieces(downloadBy(flaky).pieces())).toEqual(Uint8Array.of(1, 2, 3));

  const refusing = vi.fn().mockRejectedValue(new Refusal('not_found'));
  await expect(joinPieces(downloadBy(refusing).pieces())).rejects.toMatchObject({ code: 'not_found' });
});

test('a browser’s download is followed through an outage, to its last byte', async () => {
  const call = vi
    .fn()
    .mockResolvedValueOnce({ sentBytes: 2 })
    .mockRejectedValueOnce(new Unreachable())
    .mockResolvedValueOnce({ sentBytes: 3 });
  const onProgress = vi.fn();
  await downloadBy(call).untilSent({ onProgress });
  expect(onProgress.mock.calls).toEqual([[2], [3]]);
});
