import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import type { Recorder, RecorderOptions } from '@/types/recording';
import { adoptAll } from '../items/intake';
import { AccessRefused } from './refusal';

/** AAC in an MP4 file, which every browser plays. */
const VOICE: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
};

const SILENCE_DECIBELS = -160;

/** Deletes what a crash left in the recorder's folder. An MP4 file that was never closed cannot be played. */
export function wipeRecorderCopies() {
  const folder = new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
  if (folder.exists) folder.delete();
}

/** Records the voice. A phone's camera has a screen of its own, which `services/items/picker` opens. */
export async function openRecorder({ name, onInterrupted }: RecorderOptions): Promise<Recorder> {
  if (!(await requestRecordingPermissionsAsync()).granted) throw new AccessRefused('microphone');
  // Not `useAudioRecorder`: when a lock takes the screen away, that frees the recorder with its file still open.
  const recorder = new AudioModule.AudioRecorder({
    ...VOICE,
    ...(Platform.OS === 'ios' ? VOICE.ios : VOICE.android),
  });
  let prepared: Promise<void> | undefined;
  let state: 'ready' | 'recording' | 'paused' | 'finished' = 'ready';

  const listeners = [
    // The system may end an app in the background, so the file is closed and sealed first.
    AppState.addEventListener('change', (now) => now === 'background' && prepared && onInterrupted()),
    recorder.addListener('recordingStatusUpdate', ({ isFinished }) => isFinished && onInterrupted()),
  ];

  async function prepare() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    await recorder.prepareToRecordAsync();
  }

  return {
    async record() {
      // Not sooner, since iOS starts a prepared recorder by itself when the app comes back.
      await (prepared ??= prepare());
      if (state === 'finished') return;
      recorder.record();
      state = 'recording';
    },

    pause() {
      recorder.pause();
      state = 'paused';
    },

    status() {
      // A call or an alarm stops the recorder on iOS, and its end can start one that was paused. Neither has an event.
      if (state === (recorder.isRecording ? 'paused' : 'recording')) onInterrupted();
      const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      return { millis: durationMillis, decibels: metering };
    },

    async finish() {
      const began = state !== 'ready';
      state = 'finished';
      for (const listener of listeners) listener.remove();
      try {
        await prepared?.catch(() => undefined);
        if (!began) return undefined;
        await recorder.stop();
        const [file] = await adoptAll([
          { uri: recorder.uri ?? '', name: `${name}.m4a`, mimeType: 'audio/mp4', recorded: true },
        ]);
        return file && { file };
      } finally {
        recorder.release();
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(() => undefined);
      }
    },
  };
}
