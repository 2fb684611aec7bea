import type { Delivery, DeliveryStatus } from '@sealpost/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, FilterChips, ListScreen, space } from '@/components/kit';
import { VerificationCard } from '@/components/verification/VerificationCard';
import { useContents } from '@/hooks/useContents';
import { useDeliveries } from '@/hooks/useDeliveries';
import { DeliveryCard, STATUS_LOOKS } from './DeliveryCard';
import { LogEnd } from './LogEnd';

const FILTERS = [
  { value: 'all', label: 'All' } as const,
  ...(['sent', 'opened', 'failed', 'expired'] as const).map((value) => ({
    value,
    label: STATUS_LOOKS[value].label,
  })),
];

export function ActivityList() {
  const [filter, setFilter] = useState<DeliveryStatus | 'all'>('all');
  const log = useDeliveries({ status: filter === 'all' ? undefined : filter });
  // A request for a new link leads the list, however old its delivery is.
  const asked = useDeliveries({ status: 'renewal_asked' });
  const requests = (filter === 'all' && asked.deliveries) || [];
  const others = log.deliveries?.filter(({ id }) => !requests.some((request) => request.id === id));
  const pending = useContents((contents) => contents.verifications).filter(({ cancellable }) => cancellable);
  const isBlank = filter === 'all' && !log.deliveries?.length;

  function replace(changed: Delivery) {
    log.replace(changed);
    asked.replace(changed);
  }

  const header = (pending.length > 0 || !isBlank) && (
    <>
      {pending.map((verification) => (
        <VerificationCard key={verification.id} verification={verification} />
      ))}
      {!isBlank && <FilterChips label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
    </>
  );
  const empty = isBlank ? (
    <EmptyState
      icon="paper-plane-outline"
      title="Nothing has been sent yet"
      message="When a package goes out, you see here that it was sent and when it was opened."
      action={{ label: 'See your packages', onPress: () => router.navigate('/packages') }}
    />
  ) : (
    <EmptyState
      icon="funnel-outline"
      title={`No ${filter} deliveries`}
      message="Choose All to see the others."
    />
  );

  return (
    <ListScreen
      title="Activity"
      header={header}
      empty={log.deliveries && pending.length === 0 && empty}
      data={others && [...requests, ...others]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DeliveryCard delivery={item} onChange={replace} />}
      ListFooterComponent={<LogEnd log={log} />}
      ListFooterComponentStyle={styles.end}
    />
  );
}

const styles = StyleSheet.create({ end: { marginTop: space.md } });
