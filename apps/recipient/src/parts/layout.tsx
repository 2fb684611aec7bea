import { isRefusal, type RefusalDetails } from '@sealpost/contract/links';
import type { ComponentChildren } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Button } from './controls';
import { Icon, type IconName } from './Icon';
import { LinkEnded, useLoaded } from './use-task';
import { messageOf } from './wording';

interface ScreenProps {
  icon: IconName;
  /** A line above the title. */
  lead?: ComponentChildren;
  title: ComponentChildren;
  children?: ComponentChildren;
}

/** For the title of a step of a visit, which starts at its top. A screen reader starts at that title. */
export function useStartHere() {
  const heading = useRef<HTMLHeadingElement>(null);
  useLayoutEffect(() => {
    heading.current?.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, []);
  return heading;
}

export function Screen({ icon, lead, title, children }: ScreenProps) {
  const heading = useStartHere();
  return (
    <div class="screen">
      <header class="opening">
        <span class="tile">
          <Icon name={icon} />
        </span>
        {lead && <p class="lead">{lead}</p>}
        <h1 ref={heading} tabIndex={-1}>
          {title}
        </h1>
      </header>
      {children}
    </div>
  );
}

export const Notice = ({
  tone,
  children,
}: {
  tone: 'info' | 'success' | 'error';
  children: ComponentChildren;
}) => (
  <div class={`notice ${tone}`} role={tone === 'error' ? 'alert' : 'status'}>
    <Icon name={tone === 'success' ? 'done' : 'alert'} />
    <p>{children}</p>
  </div>
);

export const Failure = ({ error }: { error: unknown }) =>
  error ? <Notice tone="error">{messageOf(error)}</Notice> : null;

export const Waiting = () => (
  <p class="waiting" role="status">
    <span class="spinner" /> One moment…
  </p>
);

const SLOW_AFTER_MS = 10_000;

/** The request is left to run, since a slow line may yet bring its answer. */
function WaitingWithRetry({ onRetry }: { onRetry: () => unknown }) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);
  function retry() {
    setSlow(false);
    onRetry();
  }
  return (
    <div class="stack">
      <Waiting />
      {isSlow && (
        <>
          <Notice tone="info">This is taking longer than it should. Check your connection.</Notice>
          <Button onPress={retry}>Try again</Button>
        </>
      )}
    </div>
  );
}

interface LoadedProps<Result> {
  load: () => Promise<Result>;
  /** What to do about a link that is no longer valid. */
  whenInvalid?: (details: RefusalDetails) => ComponentChildren;
  /** A screen for a failure that trying again won't cure. */
  explain?: (error: unknown) => ComponentChildren;
  children: (result: Result) => ComponentChildren;
}

/** Waits for what a screen needs, and says what to do when it doesn't come. */
export function Loaded<Result>({ load, whenInvalid, explain, children }: LoadedProps<Result>) {
  const { result, error, retry, stop } = useLoaded(load);
  if (result !== undefined) {
    const loaded = children(result);
    return whenInvalid ? <LinkEnded.Provider value={stop}>{loaded}</LinkEnded.Provider> : loaded;
  }
  if (!error) return <WaitingWithRetry onRetry={retry} />;
  if (isRefusal(error, 'link_invalid')) {
    return (
      <Screen icon="alert" title={error.message}>
        {whenInvalid?.(error.details)}
      </Screen>
    );
  }
  return (
    explain?.(error) || (
      <Screen icon="alert" title="This page could not be loaded">
        <p>{messageOf(error)}</p>
        <Button onPress={retry}>Try again</Button>
      </Screen>
    )
  );
}
