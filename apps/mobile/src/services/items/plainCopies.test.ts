import { filesOnDisk } from '../../../testing/device/disk';
import { pickers } from '../../../testing/device/pickers';
import { makePlainCopy } from './plainCopies';

test.each(['Scan [1].pdf', '100% {sure} ^ #1.pdf', 'a%20b.pdf', 'サンプル.pdf'])(
  '%j is shared under that name, and then wiped',
  async (fileName) => {
    const bytes = Uint8Array.of(1, 2, 3);
    const copy = await makePlainCopy({ fileName, mimeType: 'application/pdf' }, [bytes]);
    await copy.handOver();
    expect(pickers.shared).toEqual([{ name: fileName, mimeType: 'application/pdf', bytes }]);
    copy.wipe();
    expect(filesOnDisk()).toEqual([]);
  },
);
