import { useDeferredValue, useEffect, useId } from 'react';
import { usePrompts } from '@/store/prompts';
import { Dialog, type DialogProps } from './Dialog';
import { Prompts } from './Prompts';

/** Put inside any other `Modal`, so that questions appear above it. */
export function PromptLayer() {
  const layer = useId();
  useEffect(() => {
    usePrompts.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () => usePrompts.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
  }, [layer]);
  return <Prompts layer={layer} />;
}

/**
 * A dialog: at the foot of a phone, centred on a wide window. Its children exist only while it is visible.
 * To open one over another, render it among the other's children.
 */
export function Sheet({ visible = true, ...dialog }: DialogProps & { visible?: boolean }) {
  // Drawn in slices after the tap is answered, but taken down at once.
  const drawn = useDeferredValue(visible, false);
  return visible && drawn ? <Dialog {...dialog} above={<PromptLayer />} /> : null;
}
