import type { Package, PackageDraft } from '@sealpost/client';
import { useState } from 'react';
import { Button, Card, MenuSheet, Text, toast, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';

const MOST_CHOICES = 20;

interface RehearsalProps {
  packages: (PackageDraft & { id: string })[];
  /** Gives those packages as the server has them. */
  save: () => Promise<Package[]>;
  onSettled?: () => void;
}

export function Rehearsal({ packages, save, onSettled }: RehearsalProps) {
  const vault = useVault();
  const people = useContents(({ peopleById }) => peopleById);
  const email = useContents(({ account }) => account.email);
  const [choosing, setChoosing] = useState(false);
  const choices = packages
    .filter(({ itemIds }) => itemIds.length > 0)
    .flatMap(({ id, recipientIds }) => recipientIds.map((personId) => ({ id, personId })))
    .slice(0, MOST_CHOICES);

  const preview = useAction(async ({ id, personId }: (typeof choices)[number]) => {
    try {
      const saved = (await save()).find((one) => one.id === id);
      if (saved) await vault.packages.preview(saved, personId);
      toast.success(`The preview is on its way to ${email}.`);
    } finally {
      onSettled?.();
    }
  });

  const [first, second] = choices;
  if (!first) return null;
  return (
    <Card>
      <Text level={2} variant="section">
        See it as they will
      </Text>
      <Text variant="small" colour="muted">
        The very same email and page, sent to you alone. Nothing changes, and nobody else is told.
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
    </Card>
  );
}
