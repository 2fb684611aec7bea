import { peopleWith, type Person } from '@sealpost/client';
import type { Verification } from '@sealpost/contract';
import type { Tone } from '@sealpost/contract/colours';
import { Column, Inline, StateChip, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { trustLook } from '@/services/trustWords';

type Look = { label: string; tone: Tone };

const INVITATIONS: Record<Person['invitation'], Look> = {
  none: { label: 'Invited when you activate', tone: 'neutral' },
  pending: { label: 'Invitation on its way', tone: 'warning' },
  sent: { label: 'Invitation sent', tone: 'success' },
  failed: { label: 'Invitation failed', tone: 'error' },
};

function lookOf(
  { id, invitation, mailStopped, trust }: Person,
  report: Verification | undefined,
  timeZone: string,
): Look {
  if (report?.confirmedBy.includes(id)) return { label: 'Confirmed', tone: 'error' };
  if (report?.deniedBy.includes(id)) return { label: 'Said “Not true”', tone: 'success' };
  if (mailStopped) return { label: 'Stopped your mail', tone: 'error' };
  if (!report && invitation === 'sent' && trust && (trust.answer !== 'none' || trust.mail === 'failed'))
    return trustLook(trust, timeZone);
  return report && invitation === 'sent' ? { label: 'No answer', tone: 'neutral' } : INVITATIONS[invitation];
}

/** Each verifier with their answer to a report or, failing that, with how their invitation went. */
export function VerifierAnswers({ verifierIds, report }: { verifierIds: string[]; report?: Verification }) {
  const verifiers = useContents(({ peopleById }) => peopleWith(verifierIds, peopleById));
  const { timeZone } = useReader();
  return (
    <Column gap="sm">
      {verifiers.map((verifier) => (
        <Inline key={verifier.id} spread>
          <Text>{verifier.name}</Text>
          <StateChip {...lookOf(verifier, report, timeZone)} />
        </Inline>
      ))}
    </Column>
  );
}
