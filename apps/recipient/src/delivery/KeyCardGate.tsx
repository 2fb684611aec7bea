import type { Delivery } from '@sealpost/client/recipient';
import { KEY_CARD_WORD_COUNT } from '@sealpost/sealing';
import type { ComponentChildren, VNode } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { Button, Field, Form } from '../parts/controls';
import { Screen } from '../parts/layout';
import { useRemembered } from '../parts/use-remembered';
import { useTask } from '../parts/use-task';
import { openedPage } from './opening';

async function wordsInPhoto(photo: File): Promise<string> {
  const { readQr } = await import('./read-qr');
  const words = await readQr(photo).catch(() => undefined);
  if (!words) throw new Error('We could not read the square code. Try a closer photo, or type the words.');
  return words;
}

export function KeyCardGate({ delivery, pass }: { delivery: Delivery; pass: string }) {
  const [words, setWords] = useRemembered('key-card');
  const opening = useTask<VNode>();
  const camera = useRef<HTMLInputElement>(null);
  const open = () => opening.run(() => openedPage(delivery, pass, words));

  // After a reload, with the words already typed.
  useEffect(() => {
    if (words) void open();
  }, []);

  function openFromPhoto({ currentTarget: input }: { currentTarget: HTMLInputElement }) {
    const photo = input.files?.[0];
    input.value = '';
    if (!photo) return;
    void opening.run(async () => {
      const read = await wordsInPhoto(photo);
      setWords(read);
      return openedPage(delivery, pass, read);
    });
  }

  if (opening.result) return opening.result;
  const form = (other?: ComponentChildren) => (
    <Form onSubmit={open}>
      <Field
        label={`The ${KEY_CARD_WORD_COUNT} words, in order`}
        kind="lines"
        value={words}
        onInput={setWords}
        error={opening.error}
      />
      <Button busy={opening.busy}>Open the package</Button>
      {other}
    </Form>
  );
  if (delivery.isPreview) {
    return (
      <Screen icon="key" title="Now the preview’s words">
        <p>
          The app showed them when you asked for this preview, and shows the same ones if you ask again. Your
          recipient is never asked for them.
        </p>
        {form()}
      </Screen>
    );
  }
  return (
    <Screen icon="key" title="Now your key card">
      <p>
        <bdi>{delivery.from}</bdi> gave you a card with {KEY_CARD_WORD_COUNT} words and a square code. What is
        on it stays on this device.
      </p>
      {form(
        <>
          <Button look="plain" icon="photo" onPress={() => camera.current?.click()}>
            Use a photo of the card
          </Button>
          <input ref={camera} type="file" accept="image/*" hidden onChange={openFromPhoto} />
        </>,
      )}
      <p class="muted">
        Can’t find it? It may be with family papers, or with a solicitor. Only the sender can print another;
        nobody can open this package without it.
      </p>
    </Screen>
  );
}
