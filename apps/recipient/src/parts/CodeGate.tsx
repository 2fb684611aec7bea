import { CODE_MINUTES, isRefusal } from '@sealpost/contract/links';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { Button, Field, Form } from './controls';
import { Failure, Notice } from './layout';
import { useRemembered } from './use-remembered';
import { PassLapsed, useTask } from './use-task';

interface Visit {
  maskedAddress: string;
  requestCode(): Promise<void>;
  enterCode(typed: string): Promise<string>;
}

function CodeSteps({ visit, onPass }: { visit: Visit; onPass: (pass: string) => void }) {
  const [sent, setSent] = useRemembered('code-sent');
  const [code, setCode] = useState('');
  const sending = useTask<{ again: boolean }>();
  const entering = useTask();
  const address = <strong>{visit.maskedAddress}</strong>;

  const send = () =>
    sending.run(async () => {
      await visit.requestCode();
      entering.stop();
      setCode('');
      setSent('yes');
      return { again: Boolean(sent) };
    });

  const enter = () =>
    entering.run(async () => {
      sending.stop();
      const pass = await visit.enterCode(code);
      setSent('');
      onPass(pass);
    });

  if (!sent) {
    return (
      <section class="card stack">
        <p>To be sure that it’s you, we will email a 6-digit code to {address}.</p>
        <Failure error={sending.error} />
        <Button busy={sending.busy} onPress={send}>
          Email me a code
        </Button>
        <Button look="quiet" onPress={() => setSent('yes')}>
          I already have a code
        </Button>
      </section>
    );
  }

  const locked = isRefusal(entering.error, 'code_locked');
  return (
    <section class="card stack">
      {locked ? (
        <Notice tone="error">
          Too many wrong codes, so that code is now locked. Ask for a new one to carry on.
        </Notice>
      ) : (
        <Form onSubmit={enter}>
          <p role="status">
            Look for our newest email to {address}, then come back and type its code. It works for{' '}
            {CODE_MINUTES} minutes, and may be in your junk folder.
          </p>
          <Field label="Code" kind="code" value={code} onInput={setCode} error={entering.error} focused />
          <Button busy={entering.busy}>Continue</Button>
        </Form>
      )}
      <Failure error={sending.error} />
      {sending.result?.again && (
        <Notice tone="success">A new code is on its way. Earlier ones no longer work.</Notice>
      )}
      <Button look={locked ? 'primary' : 'quiet'} busy={sending.busy} onPress={send}>
        Email me a new code
      </Button>
    </section>
  );
}

interface CodeGateProps {
  visit: Visit;
  /** Draws the screen around the steps that ask for the code. */
  before: (steps: ComponentChildren) => ComponentChildren;
  children: (pass: string) => ComponentChildren;
}

/** Holds back its children until the emailed code is entered, and asks again when that has lapsed. */
export function CodeGate({ visit, before, children }: CodeGateProps) {
  const [pass, setPass] = useRemembered('pass');
  const [lapsed, setLapsed] = useState(false);

  function onLapsed() {
    setLapsed(true);
    setPass('');
  }

  if (pass) return <PassLapsed.Provider value={onLapsed}>{children(pass)}</PassLapsed.Provider>;
  return before(
    <>
      {lapsed && <Notice tone="info">It has been a while, so we need to check again that it’s you.</Notice>}
      <CodeSteps visit={visit} onPass={setPass} />
    </>,
  );
}
