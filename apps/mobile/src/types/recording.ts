import type { OpenVault, PickedFile } from '@sealpost/client';

export type RecordingKind = 'voice' | 'video' | 'photo';

export interface Recording {
  file: PickedFile;
  /** In a browser, the sealed copy that outlasts the page. */
  spare?: {
    erase(): Promise<void>;
    /** Leaves it for the next unlock to find. */
    release(): void;
  };
}

export interface RecorderOptions {
  kind: RecordingKind;
  /** The file's name, without its extension. */
  name: string;
  vault: OpenVault;
  /** Use the camera that is not the usual one for this kind. */
  flipped: boolean;
  /** It cannot go on, as after a call or an unplugged microphone. `finish` still gives what there is. */
  onInterrupted(): void;
}

/** A microphone or camera that the app may use, until `finish`. */
export interface Recorder {
  /** What a browser's camera sees. */
  camera?: { stream: MediaStream; mirrored: boolean; hasOther: boolean };
  /** Starts, or goes on after a pause. For a photo, takes it. */
  record(): Promise<void>;
  pause(): void;
  /** `decibels` is the sound's level now, where 0 is the loudest. */
  status(): { millis: number; decibels: number };
  /** Call it once. Gives nothing if nothing was recorded. */
  finish(): Promise<Recording | undefined>;
}
