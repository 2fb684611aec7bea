import type { Copy } from '@sealpost/client/copies';
import { RECOVERY_WORD_COUNT, SLIP_WORD_COUNT } from '@sealpost/sealing';
import { useRef, useState } from 'preact/hooks';
import { readQr } from '../delivery/read-qr';
import { Button, Field, Form } from '../parts/controls';
import { Screen } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { day } from '../parts/wording';
import { OpenedCopy } from './OpenedCopy';
import { openWithSecret, openWithSlip, type Opened } from './opening';

interface FormProps {
  copy: Copy;
  opening: ReturnType<typeof useTask<Opened>>;
}

function VaultForm({ copy, opening }: FormProps) {
  const [usesWords, setUsesWords] = useState(false);
  const [typed, setTyped] = useState('');
  function switchWay() {
    opening.stop();
    setTyped('');
    setUsesWords(!usesWords);
  }
  const secret = usesWords ? { recoveryWords: typed } : { passphrase: typed };
  return (
    <Form onSubmit={() => opening.run(() => openWithSecret(copy, secret))}>
      <p>It opens with the passphrase or the recovery words that the vault had on that day.</p>
      <Field
        label={usesWords ? `The ${RECOVERY_WORD_COUNT} recovery words, in order` : 'Passphrase'}
        kind={usesWords ? 'lines' : 'secret'}
        value={typed}
        onInput={setTyped}
        error={opening.error}
      />
      <Button busy={opening.busy}>Open the vault</Button>
      <Button look="plain" onPress={switchWay}>
        {usesWords ? 'Use the passphrase' : 'Use the recovery words'}
      </Button>
    </Form>
  );
}

async function wordsInPhoto(photo: File): Promise<string> {
  const words = await readQr(photo).catch(() => undefined);
  if (!words) throw new Error('The square code could not be read. Try a closer photo, or type the words.');
  return words;
}

function SlipForm({ copy, opening }: FormProps) {
  const [words, setWords] = useState('');
  const camera = useRef<HTMLInputElement>(null);
  function openFromPhoto({ currentTarget: input }: { currentTarget: HTMLInputElement }) {
    const photo = input.files?.[0];
    input.value = '';
    if (photo) void opening.run(async () => openWithSlip(copy, await wordsInPhoto(photo)));
  }
  return (
    <Form onSubmit={() => opening.run(async () => openWithSlip(copy, words))}>
      <p>Each slip opens one delivery. Its outside says when that is due.</p>
      <Field
        label={`The ${SLIP_WORD_COUNT} words inside the slip, in order`}
        kind="lines"
        value={words}
        onInput={setWords}
        error={opening.error}
      />
      <Button busy={opening.busy}>Open it</Button>
      <Button look="plain" icon="photo" onPress={() => camera.current?.click()}>
        Use a photo of the slip
      </Button>
      <input ref={camera} id="photo" type="file" accept="image/*" hidden onChange={openFromPhoto} />
    </Form>
  );
}

/** Asks for whatever opens this kind of copy. What was typed goes with its form, once that has opened it. */
export function Gate({ copy, onLeave }: { copy: Copy; onLeave: () => void }) {
  const opening = useTask<Opened>();
  const { kind, madeAt } = copy.manifest;
  if (opening.result) return <OpenedCopy copy={copy} opened={opening.result} onLock={() => opening.stop()} />;
  return (
    <Screen
      icon="key"
      lead={`A copy made on ${day(madeAt)}`}
      title={kind === 'vault' ? 'Unlock this vault' : 'Now a slip'}
    >
      {kind === 'vault' ? (
        <VaultForm copy={copy} opening={opening} />
      ) : (
        <SlipForm copy={copy} opening={opening} />
      )}
      <Button look="quiet" onPress={onLeave}>
        Choose another copy
      </Button>
    </Screen>
  );
}
