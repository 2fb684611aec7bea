import type { HeldFile } from '@sealpost/client';
import { confirm, IconButton } from '@/components/kit';
import { uploads } from '@/store/items/uploads';

export const confirmLosingRecording = () =>
  confirm({
    title: 'Discard what you recorded?',
    message: 'What you recorded in Sealpost is kept nowhere else.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    danger: true,
  });

export function LeaveOut({ pick }: { pick: HeldFile }) {
  async function leaveOut() {
    if (!pick.file.recorded || (await confirmLosingRecording())) uploads.discardPicks([pick]);
  }
  return (
    <IconButton
      icon="trash-outline"
      colour="muted"
      label={`Leave out ${pick.file.fileName}`}
      onPress={leaveOut}
    />
  );
}
