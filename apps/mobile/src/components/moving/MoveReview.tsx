import { peopleWith, type ReviewedPackage } from '@sealpost/client';
import { countOf, formatList } from '@sealpost/conditions';
import { router } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  Card,
  Choice,
  Column,
  confirm,
  ListScreen,
  Notice,
  SectionHeading,
  Text,
  toast,
  useAction,
} from '@/components/kit';
import { Sealing } from '@/components/packages/review/Sealing';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { PACKAGE_NOTES, PERSON_NOTES, resumeLines } from '@/services/moveWords';
import { someOf } from './Arrival';

/** A tick holds for what the row said when it was given, so one that comes to send at once loses it. */
const choiceKey = ({ planned, sentItemIds }: ReviewedPackage) => `${planned.id} ${sentItemIds.length}`;

function ReviewedCard({
  reviewed,
  checked,
  onChange,
}: {
  reviewed: ReviewedPackage;
  checked: boolean;
  onChange: (checked: boolean) => void;
}) {
  const { planned, canResume, sentItemIds } = reviewed;
  const names = peopleWith(
    planned.recipientIds,
    useContents(({ peopleById }) => peopleById),
  ).map(({ name }) => name);
  const recipients = names.length > 3 ? `${names.length} people` : formatList(names);
  const { effect, doubts } = resumeLines(reviewed, recipients, useReader());
  return (
    <Card rows>
      <Choice label={planned.name} checked={checked} disabled={!canResume} onChange={onChange}>
        <Text variant="small" colour={sentItemIds.length > 0 ? 'error' : 'muted'}>
          {effect}
        </Text>
        {doubts.map((doubt) => (
          <Text key={doubt} variant="small">
            {doubt}
          </Text>
        ))}
      </Choice>
      {(doubts.length > 0 || !canResume) && (
        <Button
          variant="text"
          compact
          label="Open the package"
          aria-label={`Open the package ${planned.name}`}
          onPress={() => router.push(`/package/${planned.id}`)}
        />
      )}
    </Card>
  );
}

function confirmResuming(chosen: ReviewedPackage[]) {
  const atOnce = chosen
    .filter(({ sentItemIds }) => sentItemIds.length > 0)
    .map(({ planned }) => planned.name);
  const sends =
    atOnce.length > 0 ? `${someOf(atOnce)} will be sent at once, which can’t be taken back. ` : '';
  return confirm({
    title: 'Has the old vault stopped?',
    message: `${sends}Pause its packages, or delete that account, unless its server has closed. Otherwise both will send.`,
    confirmLabel: atOnce.length > 0 ? 'Yes, resume and send' : 'Yes, resume here',
    cancelLabel: 'Not yet',
  });
}

export function MoveReview() {
  const vault = useVault();
  const now = useNow();
  const review = useContents(() => vault.moving.review(now));
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [share, setShare] = useState<number>();
  const isChosen = (one: ReviewedPackage) => one.canResume && (ticks[choiceKey(one)] ?? one.isSuggested);
  const chosen = review?.packages.filter(isChosen) ?? [];

  const resume = useAction(async () => {
    if (chosen.length > 0 && !(await confirmResuming(chosen))) return;
    setShare(0);
    const [first, ...more] = await vault.moving.resume(chosen, setShare).finally(() => setShare(undefined));
    if (first)
      toast.error(
        `${someOf([first, ...more].map(({ planned }) => planned.name))} changed meanwhile, and stayed paused. Look again.`,
      );
  });

  if (share !== undefined) return <Sealing share={share} />;
  if (!review) return null;
  const { packages, deputies, personNotes, otherNotes, lostTitles } = review;
  const label =
    chosen.length === 0
      ? 'Finish without resuming'
      : chosen.length < packages.length
        ? `Resume ${chosen.length} of ${packages.length}`
        : 'Resume all';
  const deputyNames = [...new Set(deputies.map(({ person }) => person.name))];
  return (
    <ListScreen
      back
      title="Review and resume"
      data={packages}
      extraData={ticks}
      keyExtractor={({ planned }) => planned.id}
      renderItem={({ item }) => (
        <ReviewedCard
          reviewed={item}
          checked={isChosen(item)}
          onChange={(checked) => setTicks({ ...ticks, [choiceKey(item)]: checked })}
        />
      )}
      header={
        <>
          <Notice kind="warning" title="Your vault is here. Now stop the old one.">
            Pause its packages, or delete that account. If both run, everything goes twice. Deleting it also
            ends the links that it has sent.
          </Notice>
          {lostTitles.length > 0 && (
            <Notice kind="error" title={`${countOf(lostTitles.length, 'item')} did not come`}>
              {someOf(lostTitles)}
            </Notice>
          )}
          {personNotes.map(({ person, note }) => (
            <Notice
              key={person.id + note}
              action={{ label: `See ${person.name}`, onPress: () => router.push(`/person/${person.id}`) }}
            >
              {PERSON_NOTES[note](person)}
            </Notice>
          ))}
          {otherNotes.map(({ planned, note }) => (
            <Notice
              key={planned.id}
              title={planned.name}
              action={{ label: 'Open the package', onPress: () => router.push(`/package/${planned.id}`) }}
            >
              {PACKAGE_NOTES[note]}
            </Notice>
          ))}
          <Column gap="xs">
            <SectionHeading title="Packages to resume" />
            <Text variant="small" colour="muted">
              {packages.length > 0
                ? 'Resuming seals them for this server, and invites their verifiers and confirmers again. Any that you leave out stay paused.'
                : 'None is waiting.'}
              {deputyNames.length > 0 &&
                ` ${formatList(deputyNames)} will be asked again to be ${deputyNames.length === 1 ? 'a deputy' : 'deputies'}.`}
            </Text>
          </Column>
        </>
      }
      footer={
        <Button
          label={packages.length > 0 ? label : 'Finish'}
          busy={resume.busy}
          onPress={() => void resume.run()}
        />
      }
    />
  );
}
