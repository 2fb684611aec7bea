import { inCareOf, type Person, wardsOf } from '@sealpost/client';
import { formatBirthDate, formatList, formatZoneGap } from '@sealpost/conditions';
import { Card, Inline, Row, StateChip } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { ageLine, mailLine, servesAsVerifier, timeLine } from '@/services/personWords';
import { trustLook } from '@/services/trustWords';

const INVITATIONS: Record<Person['invitation'], string> = {
  none: 'They are emailed once an active package names them.',
  pending: 'The email that tells them so is on its way.',
  sent: 'They have been emailed what to do.',
  failed: 'The email that tells them so could not be sent. Check their address.',
};

export function PersonFacts({ person }: { person: Person }) {
  const contents = useContents((all) => all);
  const now = useNow();
  const reader = useReader();
  const children = inCareOf(person.id, contents).map(({ name }) => name);
  const wards = wardsOf(person.id, contents)
    .filter((ward) => ward.deputies?.some(({ address }) => address === person.email))
    .map(({ name }) => name);
  const answer = person.trust && (
    <Inline>
      <StateChip {...trustLook(person.trust, reader.timeZone)} />
    </Inline>
  );
  const mailNote = person.careOfId
    ? 'Until they have an address of their own'
    : children.length > 0
      ? `Also takes mail for ${formatList(children)}`
      : 'Links and codes go here';

  return (
    <Card rows>
      <Row icon="mail-outline" title={mailLine(person, contents.peopleById)} subtitle={mailNote} />
      <Row
        icon="gift-outline"
        title={person.birthDate ? `Born ${formatBirthDate(person.birthDate)}` : 'No birth date'}
        subtitle={ageLine(person, now) ?? 'Add one to send something at a certain age'}
      />
      <Row
        icon="time-outline"
        title={timeLine(person, now, reader)}
        subtitle={`Their time now, ${formatZoneGap(person.timeZone, reader, now)}`}
      />
      {servesAsVerifier(person) && (
        <Row
          icon="shield-checkmark-outline"
          tone={person.invitation === 'failed' ? 'error' : 'accent'}
          title="Verifier"
          subtitle={INVITATIONS[person.invitation]}
        >
          {person.invitation === 'sent' && answer}
        </Row>
      )}
      {wards.length > 0 && (
        <Row icon="people-outline" tone="accent" title={`Deputy for ${formatList(wards)}`}>
          {answer}
        </Row>
      )}
    </Card>
  );
}
