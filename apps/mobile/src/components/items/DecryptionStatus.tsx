import { Button, Card, Inline, Notice, ProgressBar, Text } from '@/components/kit';
import type { Decrypting } from '@/hooks/useDecrypted';

/** The progress or failure of a download. */
export function DecryptionStatus({
  decrypting,
  cancellable,
}: {
  decrypting: Decrypting<unknown>;
  cancellable?: boolean;
}) {
  const { state, start, cancel } = decrypting;
  if (state.status === 'failed') {
    return (
      <Notice kind="error" title="It could not be opened" action={{ label: 'Try again', onPress: start }}>
        {state.problem}
      </Notice>
    );
  }
  if (state.status !== 'working') return null;
  return (
    <Card>
      <Inline spread>
        <Text variant="label">{`Decrypting ${Math.round(state.fraction * 100)}%`}</Text>
        {cancellable && <Button variant="text" compact label="Stop" onPress={cancel} />}
      </Inline>
      <ProgressBar label="Decrypting" value={state.fraction} />
    </Card>
  );
}
