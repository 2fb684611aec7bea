import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, ProgressBar, space, Text, useAction } from '@/components/kit';
import type { MediaViewerProps } from '../viewers';
import { formatClock } from './clock';

const SKIP_SECONDS = 15;

export function SoundPlayer({ uri, title, onUnplayable }: MediaViewerProps) {
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  useEffect(() => {
    if (error) onUnplayable();
  }, [error, onUnplayable]);

  const play = useAction(async () => {
    // Someone who presses Play wants to hear it, also with the ringer off.
    await setAudioModeAsync({ playsInSilentMode: true });
    // A player stays at the end, a little short of the length that it reports.
    if (duration - currentTime < 0.25) await player.seekTo(0);
    player.play();
  });
  const skip = (seconds: number) =>
    void player.seekTo(Math.min(duration, Math.max(0, currentTime + seconds)));

  return (
    <Card style={styles.player}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        colour="primary"
        label={`${playing ? 'Pause' : 'Play'} ${title}`}
        onPress={() => (playing ? player.pause() : void play.run())}
      />
      <Column gap="xs" style={styles.track}>
        <ProgressBar label="Played" value={currentTime / duration} />
        <Text
          variant="caption"
          colour="muted"
        >{`${formatClock(currentTime)} of ${formatClock(duration)}`}</Text>
      </Column>
      <IconButton
        icon="play-back-outline"
        label={`Back ${SKIP_SECONDS} seconds`}
        onPress={() => skip(-SKIP_SECONDS)}
      />
      <IconButton
        icon="play-forward-outline"
        label={`Forward ${SKIP_SECONDS} seconds`}
        onPress={() => skip(SKIP_SECONDS)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { flex: 1 },
});
