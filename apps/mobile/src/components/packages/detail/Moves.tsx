import { deletePackage, pausePackage, resumePackage, sendPackageNow, type Package } from '@sealpost/client';
import { formatDay } from '@sealpost/conditions';
import { canMove } from '@sealpost/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, goBack, Menu, Notice, space, toast, useAction } from '@/components/kit';
import { hasRunOut, hasStandingApproval, waitsForTap } from '../outlook';
import { openPlan } from '@/hooks/usePackagePlan';
import { useReader } from '@/hooks/useReader';
import { useVault } from '@/hooks/useVault';
import { asking } from '@/store/prompts';

interface MovesProps {
  planned: Package;
}

const duplicate = ({ id }: Package) => openPlan({ copyOf: id });

/** The moves that suit the package's state, at the foot of its page. */
export function MainMoves({ planned }: MovesProps) {
  const vault = useVault();
  const reader = useReader();
  const { id, state } = planned;

  const pause = useAction(async () => {
    if (await pausePackage(asking(vault), planned))
      toast.success('Paused. Nothing new goes until you resume it.');
  });
  const resume = useAction(async () => {
    if (await resumePackage(asking(vault), planned)) toast.success('Resumed.');
  });
  const send = useAction(async () => {
    const move = await sendPackageNow(asking(vault), planned, reader);
    if (move) toast.success(move === 'approve' ? 'Approved. It waits for the rest.' : 'It’s on its way.');
  });

  if (canMove(state, 'activate')) {
    const review = () => router.push({ pathname: '/package/review', params: { ids: id } });
    return <Button icon="lock-closed-outline" label="Review and activate" onPress={review} />;
  }
  if (canMove(state, 'resume')) {
    return <Button icon="play-outline" label="Resume" busy={resume.busy} onPress={() => void resume.run()} />;
  }
  if (!canMove(state, 'sendNow')) {
    return (
      <Button
        variant="secondary"
        icon="copy-outline"
        label="Duplicate for someone else"
        onPress={() => duplicate(planned)}
      />
    );
  }
  return (
    <View style={styles.pair}>
      <Button
        variant="secondary"
        icon="pause-outline"
        label="Pause"
        busy={pause.busy}
        onPress={() => void pause.run()}
        style={styles.half}
      />
      <Button
        variant={waitsForTap(planned) ? 'primary' : 'secondary'}
        icon="paper-plane-outline"
        label="Send now"
        busy={send.busy}
        disabled={hasRunOut(planned) && !waitsForTap(planned)}
        onPress={() => void send.run()}
        style={styles.half}
      />
    </View>
  );
}

export function MoreMoves({ planned }: MovesProps) {
  const vault = useVault();
  const remove = useAction(async () => {
    if (!(await deletePackage(asking(vault), planned))) return;
    goBack();
    toast.success('Package deleted.');
  });
  return (
    <Menu
      label="More"
      title={planned.name}
      items={[
        { label: 'Duplicate for someone else', icon: 'copy-outline', onPress: () => duplicate(planned) },
        { label: 'Delete', icon: 'trash-outline', danger: true, onPress: () => void remove.run() },
      ]}
    />
  );
}

/** An early tap on Send now, for as long as it can be taken back. */
export function Approval({ planned }: MovesProps) {
  const vault = useVault();
  const { timeZone } = useReader();
  const withdraw = useAction(() => vault.packages.withdrawApproval(planned), {
    success: 'Approval taken back.',
  });
  if (planned.manualAt === null || !hasStandingApproval(planned)) return null;
  return (
    <Notice
      kind="success"
      title={`You approved this on ${formatDay(planned.manualAt, timeZone)}`}
      action={{ label: 'Take back my approval', disabled: withdraw.busy, onPress: () => void withdraw.run() }}
    >
      It goes without asking you again, once its other conditions are met.
    </Notice>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 140 },
});
