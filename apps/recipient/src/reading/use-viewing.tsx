import type { ShownItem } from './shown-item';
import { useTransfer } from './use-transfer';
import { Viewer } from './Viewer';
import { addressOf, viewOf } from './viewing';

/** A recording or PDF that opens when asked. `show` is there only while asking would do something. */
export function useViewing(item: ShownItem) {
  const view = viewOf(item);
  const { result, busy, status, run, stop } = useTransfer<string>(item, 'This could not be opened.');
  if (!view || view.kind === 'photo') return {};
  const show = () => run((transfer) => addressOf(item, view, transfer, stop));
  const isShown = result !== undefined || (busy && view.kind !== 'pdf');
  const viewer = (
    <>
      {status}
      {isShown && <Viewer kind={view.kind} src={result} title={item.title} />}
    </>
  );
  return { viewer, show: busy || result ? undefined : show };
}
