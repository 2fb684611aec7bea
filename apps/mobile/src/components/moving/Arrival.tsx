import type { IncomingVault, Item } from '@sealpost/client';
import { countOf, formatDay, formatList } from '@sealpost/conditions';
import { formatSize, isRefusal } from '@sealpost/contract';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';
import {
  Button,
  Card,
  Column,
  Notice,
  ProgressBar,
  Row,
  Screen,
  showPlans,
  Text,
  useAction,
} from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useReader } from '@/hooks/useReader';
import { holdPageOpen } from '@/services/items/holdPageOpen';
import { staging } from '@/services/items/staging';

const NAMED = 5;

export function someOf(names: string[]): string {
  const quoted = names.slice(0, NAMED).map((name) => `“${name}”`);
  return formatList(names.length > NAMED ? [...quoted, `${names.length - NAMED} more`] : quoted);
}

function lackOfRoom(incoming: IncomingVault): string | undefined {
  try {
    incoming.checkRoom();
    return undefined;
  } catch (failure) {
    if (isRefusal(failure)) return failure.message;
    throw failure;
  }
}

const STEPS = { items: 'Bringing your items', plans: 'Bringing your people and packages' };

interface Progress {
  step: keyof typeof STEPS;
  percent: number;
}

function Arriving({ step, percent }: Progress) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => holdPageOpen(() => true), []);
  return (
    <Column gap="sm">
      <Text variant="label">{`${STEPS[step]}… ${percent}%`}</Text>
      <ProgressBar label={STEPS[step]} value={percent / 100} />
      <Text variant="small" colour="muted">
        Keep this screen open. If it stops, choose the same file again and it carries on.
      </Text>
    </Column>
  );
}

/** What an opened copy holds, and bringing that in. */
export function Arrival({ incoming, onBack }: { incoming: IncomingVault; onBack: () => void }) {
  const { timeZone } = useReader();
  const { ownerName, madeAt, counts, sizeBytes, overdue } = incoming;
  const noRoom = useContents(() => lackOfRoom(incoming));
  const [lacking, setLacking] = useState<Item[]>(incoming.lacking);
  const [progress, setProgress] = useState<Progress>({ step: 'items', percent: 0 });
  const stopping = useRef<AbortController>(undefined);
  // Leaving, or a lock, ends it: the copy's key must not outlive this screen.
  useEffect(() => () => stopping.current?.abort(), []);

  const bring = useAction(
    async () => {
      const { signal } = (stopping.current = new AbortController());
      const unreadable = await incoming.bringIn({
        staging,
        signal,
        without: lacking,
        onProgress(step, share) {
          const percent = Math.floor(share * 100);
          setProgress((shown) =>
            shown.step === step && shown.percent === percent ? shown : { step, percent },
          );
        },
      });
      setLacking([...lacking, ...unreadable]);
    },
    { onError: () => stopping.current?.signal.aborted },
  );

  const footer = bring.busy ? (
    <Column gap="sm">
      <Arriving {...progress} />
      <Button variant="text" label="Stop for now" onPress={() => stopping.current?.abort()} />
    </Column>
  ) : noRoom ? (
    <Button label="See plans" onPress={showPlans} />
  ) : (
    <Button
      label={lacking.length > 0 ? 'Bring in the rest' : 'Bring it in'}
      onPress={() => void bring.run()}
    />
  );
  return (
    <Screen back={onBack} title="Bring a vault in" footer={footer}>
      <Column gap="xs">
        <Text variant="heading" level={2}>{`${ownerName}’s vault`}</Text>
        <Text colour="muted">{`As it was on ${formatDay(madeAt, timeZone)}`}</Text>
      </Column>
      {noRoom && (
        <Notice kind="error" title="Your plan is too small for it">
          {noRoom}
        </Notice>
      )}
      {lacking.length > 0 && (
        <Notice
          kind="error"
          title={`${countOf(lacking.length, 'item')} can’t be read from this copy`}
          action={{ label: 'Choose another copy', disabled: bring.busy, onPress: onBack }}
        >
          {`Missing, cut short or damaged: ${someOf(lacking.map(({ title }) => title))}. If you go on, you can add ${lacking.length === 1 ? 'it' : 'them'} again only by hand.`}
        </Notice>
      )}
      {overdue.length > 0 && (
        <Notice kind="warning" title="Something has fallen due since this copy was made">
          {`The copy can’t tell whether ${someOf(overdue.map(({ name }) => name))} went. If the old server is still there, download a fresh copy from it. If not, you decide before anything is resumed.`}
        </Notice>
      )}
      <Card rows>
        <Row
          icon="lock-closed-outline"
          title={countOf(counts.items, 'item')}
          subtitle={formatSize(sizeBytes)}
        />
        <Row icon="people-outline" title={counts.people === 1 ? '1 person' : `${counts.people} people`} />
        <Row
          icon="gift-outline"
          title={countOf(counts.packages, 'package')}
          subtitle="Any that were active arrive paused"
        />
      </Card>
      <Text variant="small" colour="muted">
        Here it opens with this account’s passphrase and recovery words. Keep the old ones for as long as you
        keep the copy.
      </Text>
    </Screen>
  );
}
