import { Column, SectionHeading, Text } from '@/components/kit';
import { useDeliveries } from '@/hooks/useDeliveries';
import { DeliveryCard } from './DeliveryCard';
import { LogEnd } from './LogEnd';

interface DeliveryHistoryProps {
  packageId?: string;
  recipientId?: string;
}

/** The deliveries of one package or to one person, under their own heading. */
export function DeliveryHistory({ packageId, recipientId }: DeliveryHistoryProps) {
  const log = useDeliveries({ packageId, recipientId });
  return (
    <Column gap="sm">
      <SectionHeading title="History" />
      {log.deliveries?.length === 0 && <Text colour="muted">Nothing has been sent yet.</Text>}
      {log.deliveries?.map((delivery) => (
        <DeliveryCard
          key={delivery.id}
          delivery={delivery}
          inPackage={packageId !== undefined}
          onChange={log.replace}
        />
      ))}
      <LogEnd log={log} />
    </Column>
  );
}
