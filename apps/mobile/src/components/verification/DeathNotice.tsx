import { describeStanding } from '@sealpost/client';
import { deathStanding } from '@sealpost/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, IconButton, IconTile, Inline, Screen, Text, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { reviewEndedReports } from '@/store/verificationMoves';
import { AliveButton } from './AliveButton';
import { VerificationCard } from './VerificationCard';

function ReviewButton() {
  const vault = useVault();
  const { run, busy } = useAction(() => reviewEndedReports(vault));
  return <Button label="Continue" busy={busy} onPress={() => void run()} />;
}

/**
 * Takes the place of every screen while a report of the owner's death stands, and once more when it is over, however
 * it was cancelled. It can be put aside until the next unlock or the next news: the owner may be offline, and an heir
 * must be able to read the vault without cancelling.
 */
export function DeathNotice({ children }: { children: ReactNode }) {
  const reader = useReader();
  const contents = useContents((all) => all);
  const standing = useMemo(() => deathStanding(contents), [contents]);
  const stands = standing.reports.length > 0;
  const shown = stands ? standing.reports : standing.toReview;
  const news = shown
    .map(({ id, state, confirmedBy, deniedBy, cancelledAt }) =>
      [id, state, confirmedBy, deniedBy, cancelledAt].join(' '),
    )
    .join();
  const [putAside, setPutAside] = useState('');
  const words = shown.length > 0 && news !== putAside && describeStanding(standing, contents, reader);

  return (
    <>
      <View style={words ? styles.hidden : styles.fill}>{children}</View>
      {words && (
        <Screen narrow footer={stands ? <AliveButton /> : <ReviewButton />}>
          <Inline spread>
            <IconTile
              name={stands ? 'pulse-outline' : 'checkmark-circle-outline'}
              tone={stands ? 'error' : 'success'}
              size={56}
            />
            <IconButton icon="close" label="Not now" colour="muted" onPress={() => setPutAside(news)} />
          </Inline>
          <Column gap="sm" role="alert">
            <Text level={1} variant="heading">
              {words.title}
            </Text>
            <Text>{words.summary}</Text>
            <Text colour="muted">{words.advice}</Text>
          </Column>
          {shown.map((verification) => (
            <VerificationCard key={verification.id} verification={verification} place="notice" />
          ))}
        </Screen>
      )}
    </>
  );
}

// The screens stay mounted, so nothing that was being typed is lost.
const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
