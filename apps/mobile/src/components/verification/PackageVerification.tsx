import { reportStanding, whoReported, type Package } from '@sealpost/client';
import { conditionsOfKind, formatDay } from '@sealpost/conditions';
import { isLive, isStanding } from '@sealpost/contract';
import { Card, SectionHeading, Text } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { VerificationCard } from './VerificationCard';
import { VerifierAnswers } from './VerifierAnswers';

/** The part of a package's screen about its verifiers. A package with no death condition has none. */
export function PackageVerification({ shown }: { shown: Package }) {
  const reader = useReader();
  const reports = useContents(({ verifications }) =>
    verifications.filter(({ packageId }) => packageId === shown.id),
  );
  const standing = reports.find(isStanding);
  const [last] = reports;
  const reporter = useContents((contents) => last && whoReported([last], contents));
  const [death] = conditionsOfKind(shown.conditionTree, 'death');
  if (!death || !(last?.state === 'confirmed' || standing || isLive(shown.state))) return null;

  return (
    <>
      <SectionHeading title="Verifiers" />
      {standing ? (
        <VerificationCard verification={standing} place="package" />
      ) : (
        <Card testID="verifiers">
          <VerifierAnswers verifierIds={death.params.verifierIds} />
          <Text variant="small" colour="muted">
            {last
              ? [
                  `The report of ${formatDay(new Date(last.startedAt), reader.timeZone)} is over.`,
                  reporter,
                  reportStanding(last, false, reader).next,
                ]
                  .filter(Boolean)
                  .join(' ')
              : 'Nothing has been reported. Each verifier keeps an email with a link for when it is needed.'}
          </Text>
        </Card>
      )}
    </>
  );
}
