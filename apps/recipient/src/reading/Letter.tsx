import pLimit from 'p-limit';
import { useRef } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Failure, Waiting } from '../parts/layout';
import { useLoaded } from '../parts/use-task';
import { Sheet } from './Arrangement';
import { SaveButton } from './SaveButton';
import type { ShownItem } from './shown-item';
import { quietly } from './viewing';

/** Every letter loads, for printing, but they leave the browser connections for photos and downloads. */
const limit = pLimit(3);

const textOf = (letter: Pick<ShownItem, 'blob'>, signal: AbortSignal) =>
  limit(async () => (await letter.blob('text/plain', quietly(signal))).text());

function printAlone(letter: Element | null | undefined) {
  const unmark = () => document.querySelector('.printing')?.classList.remove('printing');
  unmark();
  letter?.classList.add('printing');
  print();
  // Not on `afterprint`: phones fire that while their preview is still being drawn.
  addEventListener('pointerdown', unmark, { once: true });
  addEventListener('keydown', unmark, { once: true });
}

export function Letter({ item }: { item: ShownItem }) {
  const { result: text, error, retry } = useLoaded((signal) => textOf(item, signal));
  const actions = useRef<HTMLDivElement>(null);
  return (
    <Sheet title={item.title} writtenAt={item.writtenAt} text={text}>
      <div ref={actions} class="actions">
        <Failure error={error} />
        {text !== undefined ? (
          <>
            <Button
              look="quiet"
              icon="print"
              label={`Print ${item.title}`}
              onPress={() => printAlone(actions.current?.parentElement)}
            >
              Print
            </Button>
            <SaveButton item={item} />
          </>
        ) : error ? (
          <Button look="plain" onPress={retry}>
            Try again
          </Button>
        ) : (
          <Waiting />
        )}
      </div>
    </Sheet>
  );
}
