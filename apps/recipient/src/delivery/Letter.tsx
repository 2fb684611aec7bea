import type { DeliveredItem } from '@sealpost/client/recipient';
import pLimit from 'p-limit';
import type { ComponentChildren } from 'preact';
import { useRef } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Failure, Waiting } from '../parts/layout';
import { useLoaded } from '../parts/use-task';
import { SaveButton } from './SaveButton';

/** Every letter loads, for printing, but they leave the browser connections for photos and downloads. */
const limit = pLimit(3);

function printAlone(letter: HTMLElement | null) {
  const unmark = () => document.querySelector('.printing')?.classList.remove('printing');
  unmark();
  letter?.classList.add('printing');
  print();
  // Not on `afterprint`: phones fire that while their preview is still being drawn.
  addEventListener('pointerdown', unmark, { once: true });
  addEventListener('keydown', unmark, { once: true });
}

interface PaperProps {
  title: string;
  text: string | undefined;
  actions?: ComponentChildren;
  children?: ComponentChildren;
}

export function Paper({ title, text, actions, children }: PaperProps) {
  const letter = useRef<HTMLElement>(null);
  return (
    <article ref={letter} class="letter stack">
      <h2 dir="auto">{title}</h2>
      {text === undefined ? (
        children
      ) : (
        <>
          <p class="writing" dir="auto">
            {text}
          </p>
          <div class="actions">
            <Button
              look="plain"
              icon="print"
              label={`Print ${title}`}
              onPress={() => printAlone(letter.current)}
            >
              Print
            </Button>
            {actions}
          </div>
        </>
      )}
    </article>
  );
}

export function Letter({ item }: { item: DeliveredItem }) {
  const { result, error, retry } = useLoaded(() => limit(item.text));
  return (
    <Paper title={item.title} text={result} actions={<SaveButton file={item} title={item.title} />}>
      <Failure error={error} />
      {error ? (
        <Button look="plain" onPress={retry}>
          Try again
        </Button>
      ) : (
        <Waiting />
      )}
    </Paper>
  );
}
