import { emailSchema } from '@sealpost/contract/links';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { Button, Field, Form } from '../parts/controls';
import { Failure } from '../parts/layout';
import { useTask } from '../parts/use-task';

interface AddressFormProps {
  label: string;
  /** What happens next, and when. */
  children: ComponentChildren;
  onSubmit: (address: string) => Promise<unknown>;
  onClose: () => void;
}

/** It is typed twice, because nobody may be left to notice a slip. */
export function AddressForm({ label, children, onSubmit, onClose }: AddressFormProps) {
  const [typed, setTyped] = useState('');
  const [again, setAgain] = useState('');
  const [isTried, setTried] = useState(false);
  const sending = useTask();
  const first = emailSchema.safeParse(typed);
  const differs = first.success && first.data !== emailSchema.safeParse(again).data;

  function submit() {
    setTried(true);
    if (first.success && !differs) void sending.run(() => onSubmit(first.data).then(onClose));
  }

  return (
    <Form onSubmit={submit}>
      <Field
        label={label}
        kind="email"
        value={typed}
        onInput={setTyped}
        error={isTried && first.error && new Error(first.error.issues[0]?.message)}
        focused
      />
      <Field
        label="The same address again"
        kind="email"
        value={again}
        onInput={setAgain}
        error={isTried && differs && new Error('The two addresses are not the same.')}
      />
      <p class="muted">{children}</p>
      <Failure error={sending.error} />
      <Button busy={sending.busy}>Use this address</Button>
      <Button look="quiet" onPress={onClose}>
        Cancel
      </Button>
    </Form>
  );
}
