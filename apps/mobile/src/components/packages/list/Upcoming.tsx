import { namesOf, nextSendOf, peopleWith, type Package, type Stop } from '@sealpost/client';
import { ageIfKnown, clockAt, countOf, formatCountdown } from '@sealpost/conditions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, IconTile, ListScreen, radius, Row, space, Text, useTheme } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';
import { useUpcoming } from '@/hooks/useUpcoming';
import { lookOf } from '../look';
import { mayGoSooner, ownClockFirst, withoutDate } from '../outlook';
import { PlannedTitles } from '../planner/PlannerLines';

type Entry = Stop | { planned: Package; at?: undefined; year?: undefined };

/** Puts a mark on the line that runs down the screen, with its words beside it. */
function OnLine({ mark, children }: { mark: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.onLine}>
      <View style={[styles.line, { backgroundColor: useTheme().colours.border }]} />
      <View style={styles.mark}>{mark}</View>
      <View style={styles.beside}>{children}</View>
    </View>
  );
}

function YearMark({ year, previous }: { year?: number; previous?: number }) {
  const { colours } = useTheme();
  const quiet = year && previous ? year - previous - 1 : 0;
  return (
    <>
      {quiet > 0 && (
        <OnLine mark={null}>
          <Text variant="small" colour="muted" style={styles.quiet}>
            {countOf(quiet + 1, 'year')} later
          </Text>
        </OnLine>
      )}
      <OnLine mark={<View style={[styles.dot, { backgroundColor: colours.text }]} />}>
        <Text level={2} variant="heading" style={styles.year}>
          {year ?? 'No date yet'}
        </Text>
      </OnLine>
    </>
  );
}

function EntryCard({ entry }: { entry: Entry }) {
  const people = useContents(({ peopleById }) => peopleById);
  const reader = useReader();
  const now = useNow();
  const { planned, at } = entry;
  const recipients = peopleWith(planned.recipientIds, people);
  const timeZone = recipients[0]?.timeZone ?? reader.timeZone;
  const birthDate = recipients.length === 1 ? recipients[0]?.birthDate : null;
  const years = at && ageIfKnown(birthDate, clockAt(at, timeZone).date);
  const age = years === undefined ? '' : `, aged ${years}`;
  const { icon, tone } = lookOf(planned.conditionTree);
  return (
    <OnLine mark={<IconTile name={icon} tone={tone} size={MARK} />}>
      <Card rows>
        <Row
          title={planned.name}
          titleLines={2}
          subtitle={`To ${namesOf(recipients)}${age}`}
          onPress={() => router.push(`/package/${planned.id}`)}
        >
          {at && <PlannedTitles planned={planned} at={at} />}
          <Text variant="small">
            {at && at === nextSendOf(planned, people) && mayGoSooner(planned) && 'By '}
            {at ? ownClockFirst(at, timeZone, reader) : withoutDate(planned)}
          </Text>
          {entry.at && (
            <Text variant="label" colour="primary">
              {formatCountdown(entry.at, now)}
              {entry.goesOn && ', and so on'}
            </Text>
          )}
        </Row>
      </Card>
    </OnLine>
  );
}

/** Every live package on one line of years. */
export function Upcoming() {
  const { stops, undated } = useUpcoming();
  const entries: Entry[] = [...stops, ...undated.map((planned) => ({ planned }))];
  return (
    <ListScreen
      title="Upcoming"
      back
      data={entries}
      keyExtractor={({ planned, at }) => `${planned.id} ${at?.getTime()}`}
      initialNumToRender={4}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => {
        const before = entries[index - 1];
        return (
          <>
            {(!before || before.year !== item.year) && <YearMark year={item.year} previous={before?.year} />}
            <EntryCard entry={item} />
          </>
        );
      }}
      empty={
        <EmptyState
          icon="calendar-outline"
          title="Nothing is coming up"
          message="Once you activate a package, it takes its place here."
        />
      }
    />
  );
}

const MARK = 32;

const styles = StyleSheet.create({
  onLine: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  line: { position: 'absolute', top: 0, bottom: 0, left: MARK / 2 - 1, width: 2 },
  mark: { width: MARK, alignItems: 'center' },
  beside: { flex: 1 },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  year: { paddingVertical: space.xs },
  quiet: { paddingTop: space.xl, paddingBottom: space.md },
});
