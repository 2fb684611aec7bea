import type { IncomingVault } from '@sealpost/client';
import { formatDay } from '@sealpost/conditions';
import { isRefusal } from '@sealpost/contract';
import { SealingError } from '@sealpost/sealing';
import { useState } from 'react';
import * as z from 'zod';
import { KeyProgress } from '@/components/entry/KeyProgress';
import { Button, Card, Column, FormField, Notice, Row, Screen } from '@/components/kit';
import { useKeyProgress } from '@/hooks/useKeyProgress';
import { useReader } from '@/hooks/useReader';
import { useSubmit } from '@/hooks/useSubmit';
import { useVault } from '@/hooks/useVault';
import type { ChosenCopy } from './ChooseCopy';

const schema = z.object({ secret: z.string().regex(/\S/, 'Enter it to open the copy.') });

interface UnlockCopyProps {
  chosen: ChosenCopy;
  onOpened: (incoming: IncomingVault) => void;
  onBack: () => void;
}

export function UnlockCopy({ chosen: { name, copy }, onOpened, onBack }: UnlockCopyProps) {
  const vault = useVault();
  const { timeZone } = useReader();
  const { platform, progress } = useKeyProgress();
  const [byWords, setByWords] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const { form, control, submit, busy } = useSubmit(
    schema,
    { secret: '' },
    async ({ secret }) => {
      const { openVaultCopy } = await import('@sealpost/client/copies');
      const opened = await openVaultCopy(
        platform,
        copy,
        byWords ? { recoveryWords: secret } : { passphrase: secret },
      );
      await vault.refresh();
      try {
        onOpened(vault.moving.inspect({ copy, ...opened }));
      } catch (failure) {
        if (!isRefusal(failure, 'vault_in_use')) throw failure;
        setRefusal(failure.message);
      }
    },
    (failure) => failure instanceof SealingError && 'secret',
  );

  function switchSecret() {
    form.reset();
    setByWords(!byWords);
  }

  const footer = refusal ? (
    <Button label="Choose another file" onPress={onBack} />
  ) : (
    <Column gap="sm">
      <KeyProgress busy={busy} progress={progress} />
      <Button label="Open the copy" busy={busy} onPress={submit} />
    </Column>
  );
  return (
    <Screen back={onBack} title="Bring a vault in" footer={footer}>
      <Card rows>
        <Row
          icon="archive-outline"
          title={name}
          subtitle={`Made on ${formatDay(copy.manifest.madeAt, timeZone)}`}
        />
      </Card>
      {refusal ? (
        <Notice kind="error" title="This account can’t take it">
          {refusal}
        </Notice>
      ) : (
        <>
          <FormField
            key={String(byWords)}
            control={control}
            name="secret"
            label={byWords ? 'The copy’s recovery words' : 'The copy’s passphrase'}
            hint={`${byWords ? 'Those' : 'The one'} that you had when the copy was made. What you type stays on this device.`}
            secret={!byWords}
            multiline={byWords}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            spellCheck={false}
            onSubmitEditing={byWords ? undefined : submit}
          />
          <Button
            variant="text"
            label={byWords ? 'Use its passphrase' : 'Use its recovery words'}
            disabled={busy}
            onPress={switchSecret}
          />
        </>
      )}
    </Screen>
  );
}
