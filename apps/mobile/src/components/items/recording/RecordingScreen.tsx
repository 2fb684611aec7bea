import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  describeFailure,
  EmptyState,
  FullScreen,
  IconButton,
  IconTile,
  Inline,
  Loading,
  space,
  Text,
} from '@/components/kit';
import { AccessRefused } from '@/services/recording/refusal';
import type { RecordingKind } from '@/types/recording';
import { accessHelp } from './accessHelp';
import { CameraView } from './CameraView';
import { RecordingMeter } from './RecordingMeter';
import { useRecorder } from './useRecorder';

const WORDS = {
  voice: { title: 'Record your voice', start: 'Start recording', icon: 'mic', device: 'microphone' },
  video: { title: 'Record a video', start: 'Start recording', icon: 'videocam', device: 'camera' },
  photo: { title: 'Take a photo', start: 'Take the photo', icon: 'camera', device: 'camera' },
} as const;

interface RecordingScreenProps {
  kind: RecordingKind;
  name: string;
  onClose: () => void;
}

interface TakeProps extends RecordingScreenProps {
  flipped: boolean;
  onAgain: (flipped: boolean) => void;
}

function Take({ kind, name, flipped, onAgain, onClose }: TakeProps) {
  // A screen that went dark would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { state, record, pause } = useRecorder({ kind, name, flipped }, onClose);
  const { title, start, icon, device } = WORDS[kind];
  const frame = { title, back: onClose };

  if (state.step === 'opening') {
    return (
      <FullScreen {...frame}>
        <View style={styles.stage}>
          <Loading label={`Waiting for your ${device}. If you are asked, allow it.`} />
        </View>
      </FullScreen>
    );
  }

  if (state.step === 'failed') {
    const { failure } = state;
    const refused = failure instanceof AccessRefused;
    return (
      <FullScreen {...frame} footer={<Button label="Try again" onPress={() => onAgain(flipped)} />}>
        <View style={styles.stage}>
          <EmptyState
            icon={`${icon}-outline`}
            tone="warning"
            title={refused ? failure.message : 'That did not work'}
            message={refused ? accessHelp.text : describeFailure(failure)}
            action={refused ? accessHelp.action : undefined}
          />
        </View>
      </FullScreen>
    );
  }

  const { step, recorder } = state;
  const { camera } = recorder;
  return (
    <FullScreen
      {...frame}
      actions={
        step === 'ready' &&
        camera?.hasOther && (
          <IconButton
            icon="camera-reverse-outline"
            label="Use the other camera"
            onPress={() => onAgain(!flipped)}
          />
        )
      }
      footer={
        step === 'ready' ? (
          <Button icon={icon} label={start} onPress={() => void record(recorder)} />
        ) : (
          <Inline>
            <Button
              variant="secondary"
              icon={step === 'paused' ? icon : 'pause'}
              label={step === 'paused' ? 'Carry on' : 'Pause'}
              onPress={() => (step === 'paused' ? void record(recorder) : pause(recorder))}
              style={styles.half}
            />
            <Button icon="stop" label="Finish" onPress={onClose} style={styles.half} />
          </Inline>
        )
      }
    >
      <View style={styles.stage}>
        {camera ? (
          <CameraView {...camera} />
        ) : (
          <IconTile name={icon} tone={step === 'recording' ? 'error' : 'primary'} size={96} />
        )}
        {step !== 'ready' ? (
          <RecordingMeter recorder={recorder} paused={step === 'paused'} />
        ) : (
          <Text colour="muted" centred style={styles.hint}>
            {kind === 'photo'
              ? 'You see it before it is added. It is encrypted before it leaves this device.'
              : 'Take your time. You can pause, and play it back before it is added.'}
          </Text>
        )}
      </View>
    </FullScreen>
  );
}

/** Asks for the microphone or camera as it opens. Leaving it in any way keeps what was recorded. */
export function RecordingScreen(props: RecordingScreenProps) {
  const [take, setTake] = useState({ count: 0, flipped: false });
  return (
    <Take
      key={take.count}
      {...props}
      flipped={take.flipped}
      onAgain={(flipped) => setTake({ count: take.count + 1, flipped })}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  hint: { maxWidth: 320, minHeight: 120 },
  half: { flexGrow: 1, flexBasis: 140 },
});
