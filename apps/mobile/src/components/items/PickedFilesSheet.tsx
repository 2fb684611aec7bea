import { countOf } from '@sealpost/conditions';
import { formatSize, titleSchema } from '@sealpost/contract';
import { useIsFocused } from 'expo-router';
import { memo, useState } from 'react';
import { Button, confirmDiscard, Field, IconButton, Notice, Sheet, useAction } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { suggestedTitle } from '@/services/items/fileKinds';
import {
  addPicked,
  discardPicks,
  problemWith,
  retitlePick,
  usePickedFiles,
  type HeldFile,
} from '@/store/items/pickedFiles';

const titleProblem = (title: string) => titleSchema.safeParse(title).error?.issues[0]?.message;

const PickedFileField = memo(function PickedFileField({
  pick,
  checked,
  onSubmit,
}: {
  pick: HeldFile;
  checked: boolean;
  onSubmit?: () => void;
}) {
  const { file, title } = pick;
  const problem = problemWith(file);
  if (problem) {
    return (
      <Notice kind="error" title={file.fileName}>
        {problem}
      </Notice>
    );
  }
  return (
    <Field
      label="Title"
      aria-label={`Title of ${file.fileName}`}
      hint={`${file.fileName} · ${formatSize(file.plainBytes)}`}
      error={checked ? titleProblem(title) : undefined}
      value={title}
      onChangeText={(text) => retitlePick(file.id, text)}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon="trash-outline"
          colour="muted"
          label={`Leave out ${file.fileName}`}
          onPress={() => discardPicks([pick])}
        />
      }
    />
  );
});

function PickedFilesForm({ picks, onAdded }: { picks: HeldFile[]; onAdded: (itemIds: string[]) => void }) {
  const vault = useVault();
  const [checked, setChecked] = useState(false);
  const usable = picks.filter(({ file }) => !problemWith(file));

  const add = useAction(async () => {
    const untitled = usable.some(({ title }) => titleProblem(title));
    setChecked(untitled);
    if (!untitled) onAdded(await addPicked(vault));
  });

  async function close() {
    const retitled = picks.some(({ file, title }) => title !== suggestedTitle(file.fileName));
    if (!add.busy && (!retitled || (await confirmDiscard()))) discardPicks();
  }

  return (
    <Sheet
      title={`Add ${countOf(picks.length, 'file')}`}
      onClose={close}
      footer={
        <Button
          label="Encrypt and add"
          icon="lock-closed-outline"
          disabled={usable.length === 0}
          busy={add.busy}
          onPress={() => add.run()}
        />
      }
    >
      {picks.map((pick) => (
        <PickedFileField
          key={pick.file.id}
          pick={pick}
          checked={checked}
          onSubmit={picks.length === 1 ? () => add.run() : undefined}
        />
      ))}
    </Sheet>
  );
}

/** Whether the screen in front has picked files to ask about. */
export function useHasPickedFiles() {
  const focused = useIsFocused();
  return usePickedFiles(({ picks }) => picks.length > 0) && focused;
}

/** Opens by itself when files have been picked, to ask for their titles. */
export function PickedFilesSheet({ onAdded }: { onAdded: (itemIds: string[]) => void }) {
  const picks = usePickedFiles((held) => held.picks);
  return useHasPickedFiles() ? <PickedFilesForm picks={picks} onAdded={onAdded} /> : null;
}
