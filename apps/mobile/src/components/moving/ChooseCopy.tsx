import type { Copy } from '@sealpost/client/copies';
import { useState } from 'react';
import { Button, Card, describeFailure, Notice, Row, Screen, Text, useAction } from '@/components/kit';
import { pickCopy } from '@/services/copyPicker';

export interface ChosenCopy {
  name: string;
  copy: Copy;
}

export function ChooseCopy({
  wasBegun,
  onChosen,
}: {
  wasBegun: boolean;
  onChosen: (chosen: ChosenCopy) => void;
}) {
  const [problem, setProblem] = useState<string>();
  const choose = useAction(
    async () => {
      const picked = await pickCopy();
      if (!picked) return;
      setProblem(undefined);
      const { CopyError, readCopy } = await import('@sealpost/client/copies');
      const copy = await readCopy(picked.source);
      if (copy.manifest.kind !== 'vault') throw new CopyError('wrong-kind');
      onChosen({ name: picked.name, copy });
    },
    {
      onError(failure) {
        setProblem(describeFailure(failure));
        return true;
      },
    },
  );

  return (
    <Screen
      back
      title="Bring a vault in"
      footer={
        <Button
          icon="folder-open-outline"
          label="Choose the ZIP file"
          busy={choose.busy}
          onPress={() => void choose.run()}
        />
      }
    >
      {problem && (
        <Notice kind="error" title="That file can’t be brought in">
          {problem}
        </Notice>
      )}
      {wasBegun ? (
        <Notice kind="warning" title="Your move is not finished">
          Choose the same file again. It carries on where it stopped, and nothing comes twice.
        </Notice>
      ) : (
        <Text>
          Move your letters, people and packages here from another Sealpost server. You need the ZIP file that
          “Download everything” made there, and its passphrase or recovery words.
        </Text>
      )}
      <Card rows>
        <Row
          icon="pause-outline"
          title="Everything arrives paused"
          subtitle="Nobody is mailed until you have looked it over and resumed."
        />
        <Row
          icon="time-outline"
          title="Use a fresh copy"
          subtitle="A copy knows only what had been sent by the day that it was made."
        />
        <Row
          icon="card-outline"
          title="What you printed still works"
          subtitle="Key cards and slips need no reprinting."
        />
      </Card>
    </Screen>
  );
}
