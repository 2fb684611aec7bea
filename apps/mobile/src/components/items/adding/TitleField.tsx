import { problemWith, type HeldFile } from '@sealpost/client';
import { formatSize, titleSchema } from '@sealpost/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, Notice, space } from '@/components/kit';
import { uploads } from '@/store/items/uploads';
import { PickTile } from '../ItemTile';
import { Playback } from '../recording/Playback';
import { LeaveOut } from './LeaveOut';

export const titleProblem = (title: string) => titleSchema.safeParse(title).error?.issues[0]?.message;

interface TitleFieldProps {
  pick: HeldFile;
  /** Whether a title's problem is shown yet. */
  checked: boolean;
  onSubmit?: () => void;
}

export const TitleField = memo(function TitleField({ pick, checked, onSubmit }: TitleFieldProps) {
  const { file, title } = pick;
  const problem = problemWith(file);
  if (problem) {
    return (
      <Notice kind="error" title={file.fileName}>
        {problem}
      </Notice>
    );
  }
  const size = formatSize(file.plainBytes);
  return (
    <>
      {file.recorded && <Playback pick={pick} />}
      <Field
        label="Title"
        aria-label={`Title of ${file.fileName}`}
        hint={file.recorded ? size : `${file.fileName} · ${size}`}
        error={checked ? titleProblem(title) : undefined}
        value={title}
        onChangeText={(text) => uploads.retitlePick(file.id, text)}
        onSubmitEditing={onSubmit}
        leading={
          <View style={styles.tile}>
            <PickTile pick={pick} size={36} />
          </View>
        }
        trailing={<LeaveOut pick={pick} />}
      />
    </>
  );
});

const styles = StyleSheet.create({ tile: { marginLeft: space.sm } });
