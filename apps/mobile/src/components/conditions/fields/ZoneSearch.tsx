import { clockAt, formatTime, formatZone, formatZoneGap, zoneCity } from '@sealpost/conditions';
import type { Place, searchZones } from '@sealpost/conditions/zone-search';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { Notice, Row, SearchField, Text } from '@/components/kit';
import { keyboardDismissMode } from '@/constants/keyboard';
import { useNow } from '@/hooks/useNow';
import { useReader } from '@/hooks/useReader';

export type ZoneSuggestion = Omit<Place, 'name'>;

/** The table of cities is large, so it is loaded only when a search is opened. */
function useZoneSearch() {
  const [search, setSearch] = useState<typeof searchZones | 'failed'>();
  const load = useCallback(() => {
    import('@sealpost/conditions/zone-search').then(
      (loaded) => setSearch(() => loaded.searchZones),
      () => setSearch('failed'),
    );
  }, []);
  useEffect(load, [load]);
  return { search, load };
}

export function ZoneSearch({
  suggestions,
  onChoose,
}: {
  suggestions: ZoneSuggestion[];
  onChoose: (timeZone: string) => void;
}) {
  const reader = useReader();
  const { search, load } = useZoneSearch();
  const now = useNow();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const found = useMemo(() => (typeof search === 'function' ? search(query) : undefined), [search, query]);
  const places = query ? found : suggestions.map((each) => ({ ...each, name: zoneCity(each.timeZone) }));

  return (
    <>
      <SearchField label="Search by city or country" autoFocus value={typed} onChangeText={setTyped} />
      {search === 'failed' && (
        <Notice kind="error" action={{ label: 'Try again', onPress: load }}>
          The list of cities needs a connection.
        </Notice>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode={keyboardDismissMode}>
        {places?.map(({ timeZone, name, region }) => (
          <Row
            key={`${name} ${region} ${timeZone}`}
            title={name}
            subtitle={region}
            trailing={<Text colour="muted">{formatTime(clockAt(now, timeZone).time, reader.hour12)}</Text>}
            onPress={() => onChoose(timeZone)}
          >
            {query ? (
              <Text variant="small" colour="muted">
                {`${formatZone(timeZone)}, ${formatZoneGap(timeZone, reader, now)}`}
              </Text>
            ) : null}
          </Row>
        ))}
        {query !== '' && search !== 'failed' && !places?.length && (
          <Text role="status" colour="muted">
            {places
              ? `Nothing matches “${query}”. Try the nearest large city, or the country.`
              : 'Searching…'}
          </Text>
        )}
      </ScrollView>
    </>
  );
}
