import type { Role, TrustedPage } from '@sealpost/contract/trusted';
import { useState } from 'preact/hooks';
import { Button } from '../parts/controls';
import { Failure, Notice } from '../parts/layout';
import { useTask } from '../parts/use-task';
import type { SectionProps } from './section';

const ASKS: Record<Role, string> = {
  verifier: 'Tell us if they die.',
  deputy: 'See that deliveries reach someone they care for, when they cannot.',
  confirmer: 'Tell us when a day that they named has come.',
};

/** Asks a trusted person to accept, and once a year whether they are still there. */
export function Acceptance({ visit, pass, page: initial }: SectionProps) {
  const [page, setPage] = useState<TrustedPage>(initial);
  const sending = useTask();
  const sender = <bdi>{visit.senderName}</bdi>;
  const send = (answer: 'accepted' | 'declined') =>
    sending.run(async () => setPage(await visit.accept(pass, { answer, roles: page.roles })));

  // Whoever is only offered a role answers that offer, in the deputy's section.
  if (page.isOnlyOffered) return null;
  if (page.answer === 'accepted' && !page.isAsked) {
    return page === initial ? null : <Notice tone="success">Thank you. We will ask again in a year.</Notice>;
  }
  if (page.answer === 'declined' && !page.isAsked) {
    return (
      <section class="card stack">
        <p role="status">
          You said that you would rather not.{' '}
          {!page.isOwnerGone && <>We write to {sender}, who can choose someone else. </>}
          {page.isOwnerGone &&
            page.roles.includes('deputy') &&
            'You can pass your role as deputy to someone else below. '}
          Your link goes on working while you are named.
        </p>
        <Failure error={sending.error} />
        <Button look="plain" busy={sending.busy} onPress={() => send('accepted')}>
          I can help after all
        </Button>
      </section>
    );
  }
  const isFirst = page.answer === 'none';
  return (
    <section class="card stack">
      <h2>{isFirst ? 'Will you do this?' : 'Can you still do this?'}</h2>
      <ul class="stack">
        {page.roles.map((role) => (
          <li key={role}>{ASKS[role]}</li>
        ))}
      </ul>
      <Failure error={sending.error} />
      <Button busy={sending.busy} onPress={() => send('accepted')}>
        {isFirst ? 'Yes, I will' : 'Yes, I still can'}
      </Button>
      <Button look="quiet" onPress={() => send('declined')}>
        I would rather not
      </Button>
    </section>
  );
}
