import { randomBytes, randomUUID } from 'node:crypto';
import { disk, writeFile } from './disk';

// The native half of expo-audio, after its AudioRecorder.swift, AudioRecorder.kt and the two AudioModules.

const ios = process.env.EXPO_OS === 'ios';

const fresh = () => ({
  allowed: true,
  permissionRequests: 0,
  mode: {} as { allowsRecording?: boolean; playsInSilentMode?: boolean },
  /** The file that a recorder leaves when it is stopped. Before that, its file does not play. */
  sound: randomBytes(5000),
  recorders: [] as AudioRecorder[],
  players: [] as AudioPlayer[],
});

export const microphone = {
  ...fresh(),
  /** On iOS the system stops the recorder, and the library has no event for that. */
  ringPhone: () => microphone.recorders.forEach((recorder) => (recorder.isRecording = false)),
};

export const resetMicrophone = () => Object.assign(microphone, fresh());

class AudioRecorder extends globalThis.expo.EventEmitter {
  uri = '';
  isRecording = false;
  started = false;
  released = false;

  constructor(public options) {
    super();
    microphone.recorders.push(this);
  }

  async prepareToRecordAsync() {
    this.uri = `${disk.cacheDirectory}${ios ? 'ExpoAudio' : 'Audio'}/recording-${randomUUID()}${this.options.extension}`;
    writeFile(this.uri, '');
  }

  record() {
    if (!microphone.allowed) throw new Error('Recording permission has not been granted');
    if (ios && !microphone.mode.allowsRecording) throw new Error('Recording not allowed on iOS.');
    if (!this.uri) return;
    this.started = this.isRecording = true;
    writeFile(this.uri, microphone.sound.subarray(0, 1000));
  }

  pause() {
    this.isRecording = false;
  }

  async stop() {
    await new Promise((resolve) => setImmediate(resolve));
    if (this.released || !this.started) return;
    this.isRecording = false;
    writeFile(this.uri, microphone.sound);
    this.emit('recordingStatusUpdate', { isFinished: true, hasError: false, url: this.uri });
  }

  getStatus() {
    return {
      isRecording: this.isRecording,
      durationMillis: 67_000,
      metering: this.isRecording ? -20 : undefined,
    };
  }

  release() {
    this.released = true;
  }
}

class AudioPlayer extends globalThis.expo.EventEmitter {
  id = randomUUID();
  currentStatus = { playing: false, currentTime: 0, duration: 67, error: null };

  constructor(public source) {
    super();
    microphone.players.push(this);
  }

  report(change) {
    this.emit('playbackStatusUpdate', (this.currentStatus = { ...this.currentStatus, ...change }));
  }

  play = () => this.report({ playing: true });
  pause = () => this.report({ playing: false });
  seekTo = async (currentTime) => this.report({ currentTime });
  release() {}
}

export const ExpoAudio = {
  AudioRecorder,
  AudioPlayer,
  async requestRecordingPermissionsAsync() {
    microphone.permissionRequests++;
    return { granted: microphone.allowed };
  },
  async setAudioModeAsync(mode) {
    if (ios && mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
    microphone.mode = mode;
  },
};
