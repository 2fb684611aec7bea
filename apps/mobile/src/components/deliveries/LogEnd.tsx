import { Button, describeFailure, Loading, Notice, useAction } from '@/components/kit';
import type { DeliveryLog } from '@/hooks/useDeliveries';

/** What follows the deliveries on screen: a failure, the wait for the first page, or the way to the next. */
export function LogEnd({ log }: { log: DeliveryLog }) {
  const more = useAction(log.loadMore);
  if (log.failure !== undefined) {
    return (
      <Notice
        kind="warning"
        title="Deliveries could not be loaded"
        action={{ label: 'Retry', onPress: log.reload }}
      >
        {describeFailure(log.failure)}
      </Notice>
    );
  }
  if (!log.deliveries) return <Loading label="Loading deliveries" />;
  return log.hasMore ? (
    <Button variant="text" label="Show older" busy={more.busy} onPress={() => void more.run()} />
  ) : null;
}
