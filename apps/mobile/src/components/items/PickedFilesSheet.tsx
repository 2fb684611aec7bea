import { problemWith, suggestedTitle, type HeldFile } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { formatSize, titleSchema } from '@sealpost/contract';
import { useIsFocused } from 'expo-router';
import { memo, useState } from 'react';
import {
  Button,
  Card,
  confirmDiscard,
  Field,
  IconButton,
  Notice,
  Row,
  Sheet,
  showPlans,
  useAction,
} from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';
import { uploads, useUploads } from '@/store/items/uploads';

const titleProblem = (title: string) => titleSchema.safeParse(title).error?.issues[0]?.message;

const LeaveOut = ({ pick }: { pick: HeldFile }) => (
  <IconButton
    icon="trash-outline"
    colour="muted"
    label={`Leave out ${pick.file.fileName}`}
    onPress={() => uploads.discardPicks([pick])}
  />
);

/** Shown in place of the titles, so that none is typed for a file that cannot be added. */
const NoRoom = ({ reason, picks }: { reason: string; picks: HeldFile[] }) => (
  <>
    <Notice kind="warning" title={picks.length > 1 ? 'Leave some out, or upgrade' : 'Upgrade to add this'}>
      {reason}
    </Notice>
    <Card rows>
      {picks.map((pick) => (
        <Row
          key={pick.file.id}
          title={pick.file.fileName}
          subtitle={formatSize(pick.file.plainBytes)}
          action={<LeaveOut pick={pick} />}
        />
      ))}
    </Card>
  </>
);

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
      onChangeText={(text) => uploads.retitlePick(file.id, text)}
      onSubmitEditing={onSubmit}
      trailing={<LeaveOut pick={pick} />}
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
    if (!untitled) onAdded(await uploads.addPicked(vault));
  });

  const sizes = usable.map(({ file }) => file.plainBytes);
  const lack = useContents((contents) => sizes.length > 0 && uploads.lackOfRoomFor(contents, sizes)?.message);
  // While they are being added, the files count both as picked and as queued.
  const noRoom = !add.busy && lack;

  async function close() {
    const retitled = picks.some(({ file, title }) => title !== suggestedTitle(file.fileName));
    if (!add.busy && (!retitled || (await confirmDiscard()))) uploads.discardPicks();
  }

  return (
    <Sheet
      title={`Add ${countOf(picks.length, 'file')}`}
      onClose={close}
      footer={
        noRoom ? (
          <Button label="See plans" onPress={showPlans} />
        ) : (
          <Button
            label="Encrypt and add"
            icon="lock-closed-outline"
            disabled={usable.length === 0}
            busy={add.busy}
            onPress={() => add.run()}
          />
        )
      }
    >
      {noRoom ? (
        <NoRoom reason={noRoom} picks={usable} />
      ) : (
        picks.map((pick) => (
          <PickedFileField
            key={pick.file.id}
            pick={pick}
            checked={checked}
            onSubmit={picks.length === 1 ? () => add.run() : undefined}
          />
        ))
      )}
    </Sheet>
  );
}

/** Whether the screen in front has picked files to ask about. */
export function useHasPickedFiles() {
  const focused = useIsFocused();
  return useUploads(({ picks }) => picks.length > 0) && focused;
}

/** Opens by itself when files have been picked, to ask for their titles. */
export function PickedFilesSheet({ onAdded }: { onAdded: (itemIds: string[]) => void }) {
  const picks = useUploads((held) => held.picks);
  return useHasPickedFiles() ? <PickedFilesForm picks={picks} onAdded={onAdded} /> : null;
}
