import { inNaturalOrder, problemWith, suggestedTitle, type HeldFile } from '@sealpost/client';
import { countOf } from '@sealpost/conditions';
import { formatSize } from '@sealpost/contract';
import { useIsFocused } from 'expo-router';
import sum from 'lodash/sum';
import { useState } from 'react';
import { Button, confirmDiscard, Field, Notice, Sheet, showPlans, useAction } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useVault } from '@/hooks/useVault';
import { uploads, useUploads } from '@/store/items/uploads';
import { confirmLosingRecording } from './LeaveOut';
import { PickList } from './PickList';
import { TitleField, titleProblem } from './TitleField';

/** More files than this get one field for all of them. */
const MOST_TITLE_FIELDS = 6;

/** "Recipes 1", "Recipes 2" and so on. With no shared title, each keeps its own, or "File 1" where that is blank. */
const titleAmongMany = (shared: string, { title }: HeldFile, index: number) =>
  shared.trim() || titleProblem(title) ? `${shared.trim() || 'File'} ${index + 1}` : title;

function PickedFilesForm({ picks, onAdded }: { picks: HeldFile[]; onAdded: (itemIds: string[]) => void }) {
  const vault = useVault();
  const [checked, setChecked] = useState(false);
  const [shared, setShared] = useState('');
  const many = picks.length > MOST_TITLE_FIELDS || shared !== '';
  const tooLarge = picks.filter(({ file }) => problemWith(file));
  const fitting = picks.filter(({ file }) => !problemWith(file));
  const usable = many ? inNaturalOrder(fitting, ({ file }) => file.fileName) : fitting;
  const sharedProblem = shared.trim() ? titleProblem(`${shared} ${usable.length}`) : undefined;

  const add = useAction(async () => {
    const untitled = many ? Boolean(sharedProblem) : usable.some(({ title }) => titleProblem(title));
    setChecked(untitled);
    if (untitled) return;
    const titles = usable.map((pick, index) => [pick.file.id, titleAmongMany(shared, pick, index)] as const);
    const itemIds = await uploads.addPicked(vault, new Map(titles));
    onAdded(itemIds);
  });

  const sizes = usable.map(({ file }) => file.plainBytes);
  const lack = useContents((contents) => sizes.length > 0 && uploads.lackOfRoomFor(contents, sizes)?.message);
  // While they are being added, the files count both as picked and as queued.
  const noRoom = !add.busy && lack;

  async function close() {
    if (add.busy) return;
    const retitled = shared || picks.some(({ file, title }) => title !== suggestedTitle(file.fileName));
    const recorded = picks.some(({ file }) => file.recorded);
    if (recorded ? await confirmLosingRecording() : !retitled || (await confirmDiscard()))
      uploads.discardPicks();
  }

  return (
    <Sheet
      title={
        picks.length === 1 && picks[0]?.file.recorded
          ? 'Keep this one?'
          : `Add ${countOf(picks.length, 'file')}`
      }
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
        // In place of the titles, so that none is typed for a file that cannot be added.
        <>
          <Notice
            kind="warning"
            title={usable.length > 1 ? 'Leave some out, or upgrade' : 'Upgrade to add this'}
          >
            {noRoom}
          </Notice>
          <PickList picks={usable} />
        </>
      ) : many ? (
        <>
          <Field
            label="One title for all (optional)"
            hint={
              shared.trim()
                ? `They become “${shared.trim()} 1” to “${shared.trim()} ${usable.length}”, in this order.`
                : `Without one, each keeps its file’s name. ${formatSize(sum(sizes))} in all.`
            }
            error={sharedProblem}
            value={shared}
            onChangeText={setShared}
            onSubmitEditing={() => add.run()}
          />
          <PickList picks={[...tooLarge, ...usable]} />
        </>
      ) : (
        picks.map((pick) => (
          <TitleField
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

/** Opens by itself when files have been picked or recorded, to ask for their titles. */
export function PickedFilesSheet({ onAdded }: { onAdded: (itemIds: string[]) => void }) {
  const picks = useUploads((held) => held.picks);
  return useHasPickedFiles() ? <PickedFilesForm picks={picks} onAdded={onAdded} /> : null;
}
