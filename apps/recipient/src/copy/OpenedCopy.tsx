import type { Copy } from '@sealpost/client/copies';
import { distinctNames, savedNameOf } from '@sealpost/client/recipient';
import { formatSize } from '@sealpost/contract/links';
import type { Outgoing } from '@sealpost/saving';
import { useMemo } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Notice } from '../parts/layout';
import { counted } from '../parts/wording';
import { Sheet } from '../reading/Arrangement';
import { Reading } from '../reading/Reading';
import { useTransfer } from '../reading/use-transfer';
import { viewOf } from '../reading/viewing';
import type { Opened } from './opening';
import { outgoingOf, shownOf } from './shown';
import { canWriteToDisk, HELD_BYTES, saveAll, type Saved } from './to-disk';

const MOST_NAMED = 5;

function named(names: string[]): string {
  const first = names.slice(0, MOST_NAMED).map((name) => `“\u2068${name}\u2069”`);
  return first.join(', ') + (names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '');
}

function Gaps({ copy, opened: { items, leftOut } }: { copy: Copy; opened: Opened }) {
  const lost = items.filter(({ fault }) => fault);
  const isCut = copy.isCut || lost.some(({ fault }) => fault === 'item-cut');
  const long = items.some((item) => !item.fault && item.sizeBytes > HELD_BYTES && viewOf(item));
  return (
    <div class="copy-notices stack">
      {lost.length > 0 && (
        <Notice tone="error">
          {isCut
            ? 'This copy is cut short, so it lacks'
            : 'This copy has damaged or missing files, so it lacks'}{' '}
          {named(lost.map(({ title }) => title))}. Look for another copy.
          {lost.length < items.length && ' The rest is below.'}
        </Notice>
      )}
      {leftOut.length > 0 && (
        <Notice tone="info">
          When this copy was made, the server could not give {named(leftOut.map(({ title }) => title))}.
        </Notice>
      )}
      {long && canWriteToDisk() && (
        <Notice tone="info">
          Anything very large is saved before it opens, so you will be asked where to keep it.
        </Notice>
      )}
    </div>
  );
}

function SaveEverything({ title, items, words }: Opened) {
  const files = useMemo(() => {
    const whole = items.filter(({ fault }) => !fault).map(outgoingOf);
    if (!words.text) return whole;
    const distinct = distinctNames();
    whole.forEach(({ fileName }) => distinct(fileName));
    const content = new TextEncoder().encode(words.text);
    const text: Outgoing = {
      fileName: distinct(savedNameOf({ type: 'message', title: words.title, fileName: '' })),
      sizeBytes: content.length,
      // Writing a piece frees it, and this may be saved again.
      content: async function* () {
        yield content.slice();
      },
    };
    return [...whole, text];
  }, [items]);
  const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const { run, status, result } = useTransfer<Saved>(
    { fileName: title, sizeBytes },
    'Not everything was saved.',
  );
  if (files.length === 0) return null;

  return (
    <section class="card stack keeping">
      <p>
        Save it all as ordinary files, which need no key: {counted(files.length, 'file')},{' '}
        {formatSize(sizeBytes)}.
      </p>
      <Button icon="save" onPress={() => run((transfer) => saveAll(title, files, transfer))}>
        Save everything
      </Button>
      {status}
      {result && <Notice tone="success">{result.where}</Notice>}
      {result?.failures.map(({ fileName, reason }) => (
        <Notice key={fileName} tone="error">
          “<bdi>{fileName}</bdi>” was not saved. {reason}
        </Notice>
      ))}
      {!canWriteToDisk() && sizeBytes > HELD_BYTES && (
        <p class="muted">
          This browser puts it all together before it saves. If it runs out of room, save items one at a time,
          or open this page in Chrome or Edge on a computer.
        </p>
      )}
    </section>
  );
}

export function OpenedCopy({ copy, opened, onLock }: { copy: Copy; opened: Opened; onLock: () => void }) {
  const { title, from, note, items, words } = opened;
  const shown = useMemo(() => items.filter(({ fault }) => !fault).map(shownOf), [items]);
  const isVault = copy.manifest.kind === 'vault';
  return (
    <>
      <Gaps copy={copy} opened={opened} />
      <Reading title={title} from={from} note={note} items={shown}>
        {isVault && words.text && <Sheet title={words.title} text={words.text} />}
        <SaveEverything {...opened} />
        <Button look="quiet" onPress={onLock}>
          {isVault ? 'Lock it again' : 'Close this, or open another slip'}
        </Button>
      </Reading>
    </>
  );
}
