import type { Deputation, DeputyView } from '@sealpost/client/roles';
import type { ShownChange } from '@sealpost/contract/deputies';
import type { ComponentChildren } from 'preact';
import { Button } from '../parts/controls';
import { Failure, Notice } from '../parts/layout';
import { useTask } from '../parts/use-task';
import { day } from '../parts/wording';

/** Does something as a deputy, and shows the page as it then is. */
export type Act = (work: (deputation: Deputation) => Promise<DeputyView>) => Promise<void>;

interface ActButtonProps {
  look?: 'primary' | 'plain' | 'quiet';
  onPress: () => Promise<void>;
  children: ComponentChildren;
}

export function ActButton({ look = 'plain', onPress, children }: ActButtonProps) {
  const task = useTask();
  return (
    <>
      <Failure error={task.error} />
      <Button look={look} busy={task.busy} onPress={() => task.run(onPress)}>
        {children}
      </Button>
    </>
  );
}

interface UnderWayProps {
  change: ShownChange;
  /** What is to move, as the subject of a sentence. */
  what: ComponentChildren;
  isRole?: boolean;
  act: Act;
}

export const UnderWay = ({ change, what, isRole, act }: UnderWayProps) => (
  <>
    <Notice tone="info">
      {what} will move to <strong>{change.address}</strong>{' '}
      {change.stage === 'offered'
        ? 'once it is accepted there. We have written to that address.'
        : `on ${day(change.effectiveAt)} at the earliest${isRole ? ', once it is accepted there' : ''}.`}
    </Notice>
    <ActButton onPress={() => act((deputy) => deputy.stop(change.id))}>Stop this change</ActButton>
  </>
);
