import type { Package, PackageDraft } from '@sealpost/client';
import { useState } from 'react';
import { setStringAsync } from 'expo-clipboard';
import { Button, Card, MenuSheet, Sheet, Text, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';

const MOST_CHOICES = 20;

interface PreviewProps {
  packages: (PackageDraft & { id: string })[];
  /** Gives those packages as the server has them. */
  save: () => Promise<Package[]>;
  onSettled?: () => void;
}

export function Preview({ packages, save, onSettled }: PreviewProps) {
  const vault = useVault();
  const people = useContents(({ peopleById }) => peopleById);
  const email = useContents(({ account }) => account.email);
  const [choosing, setChoosing] = useState(false);
  const [words, setWords] = useState<string>();
  const choices = packages
    .filter(({ itemIds }) => itemIds.length > 0)
    .flatMap(({ id, recipientIds }) => recipientIds.map((personId) => ({ id, personId })))
    .slice(0, MOST_CHOICES);

  const preview = useAction(async ({ id, personId }: (typeof choices)[number]) => {
    try {
      const saved = (await save()).find((one) => one.id === id);
      if (!saved) return onSettled?.();
      await vault.packages.preview(saved, personId);
      setWords(vault.packages.previewWords(saved).join(' '));
    } catch (failure) {
      onSettled?.();
      throw failure;
    }
  });
  function close() {
    setWords(undefined);
    onSettled?.();
  }
  const copy = useAction(
    async () => {
      await setStringAsync(words ?? '');
      close();
    },
    { success: 'Copied. Paste them into the preview’s page.' },
  );

  const [first, second] = choices;
  if (!first) return null;
  return (
    <Card>
      <Text level={2} variant="section">
        See it as they will
      </Text>
      <Text variant="small" colour="muted">
        Their email and page, sent to you alone. Nothing changes, and nobody else is told.
      </Text>
      <Button
        variant="secondary"
        compact
        icon="mail-open-outline"
        label="Send me a preview"
        busy={preview.busy}
        onPress={() => (second ? setChoosing(true) : void preview.run(first))}
      />
      <MenuSheet
        title="Whose email?"
        visible={choosing}
        onClose={() => setChoosing(false)}
        items={choices.map((choice) => ({
          label: people.get(choice.personId)?.name ?? '',
          icon: 'mail-open-outline',
          onPress: () => void preview.run(choice),
        }))}
      />
      <Sheet
        title="Your preview is on its way"
        visible={words !== undefined}
        onClose={close}
        footer={<Button icon="copy-outline" label="Copy the words" onPress={() => void copy.run()} />}
      >
        <Text>
          It is going to {email}. Its page asks for these words, so that the email opens nothing by itself.
          They are only for previews of this package.
        </Text>
        <Card>
          <Text variant="strong" selectable testID="preview-words">
            {words}
          </Text>
        </Card>
      </Sheet>
    </Card>
  );
}
