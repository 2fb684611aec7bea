import { MAX_FILE_BYTES } from '@sealpost/contract';
import type { Recorder, RecorderOptions, RecordingKind } from '@/types/recording';
import { holdPageOpen } from '../items/holdPageOpen';
import { AccessRefused, type Device } from './refusal';
import { startTape, type Tape } from './tapes.web';

/** Best first. Every browser plays H.264 and AAC, but not every browser can make them. */
const FORMATS = {
  voice: ['audio/mp4;codecs=mp4a.40.2', 'audio/webm;codecs=opus', 'audio/mp4'],
  video: ['video/mp4;codecs=avc1.42E01F,mp4a.40.2', 'video/webm;codecs=vp8,opus', 'video/mp4'],
};
const EXTENSIONS: Record<string, string> = { 'audio/mp4': 'm4a', 'video/mp4': 'mp4' };
const DEVICES: Record<RecordingKind, Device> = {
  voice: 'microphone',
  video: 'camera and microphone',
  photo: 'camera',
};

/** The most that a page which dies can lose. */
const PIECE_MS = 1000;
/** Leaves room for the last pieces. */
const MOST_BYTES = MAX_FILE_BYTES - 64 * 1024 * 1024;

/** A browser writes no plaintext to disk. */
export function wipeRecorderCopies() {}

async function openStream(kind: RecordingKind, facingMode: string) {
  const size = kind === 'photo' ? { width: 3840, height: 2160 } : { width: 1280, height: 720 };
  try {
    return await navigator.mediaDevices.getUserMedia({
      // Nothing is playing, and cancelling echoes dulls a voice.
      audio: kind !== 'photo' && { echoCancellation: false },
      video: kind !== 'voice' && { ...size, facingMode },
    });
  } catch (cause) {
    const fault = cause instanceof DOMException && cause.name;
    if (fault === 'NotAllowedError') throw new AccessRefused(DEVICES[kind]);
    throw new Error(
      fault === 'NotFoundError'
        ? `No ${DEVICES[kind]} could be found. Connect what is missing, or record elsewhere and add the file.`
        : `Your ${DEVICES[kind]} would not start. Close any other app that is recording or in a call.`,
      { cause },
    );
  }
}

async function photoOf(stream: MediaStream): Promise<Blob> {
  const video = document.createElement('video');
  Object.assign(video, { srcObject: stream, muted: true, playsInline: true });
  await video.play();
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  video.srcObject = null;
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}

function listenTo(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    decibels() {
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
    },
    close: () => context.close(),
  };
}

type Capture = Omit<Recorder, 'camera'>;

function stillCapture(stream: MediaStream, { name, vault }: RecorderOptions): Capture {
  let photo: Promise<Blob> | undefined;
  return {
    record: async () => void (await (photo = photoOf(stream))),
    pause() {},
    status: () => ({ millis: 0, decibels: -Infinity }),
    async finish() {
      const taken = await photo?.catch(() => undefined);
      if (!taken) return undefined;
      const tape = startTape(vault, { fileName: `${name}.jpg`, mimeType: taken.type });
      tape.add(taken);
      return tape.end();
    },
  };
}

function movingCapture(stream: MediaStream, formats: string[], options: RecorderOptions): Capture {
  const { name, vault, onInterrupted } = options;
  const format = formats.find((type) => MediaRecorder.isTypeSupported(type));
  if (!format) throw new Error('This browser can’t record. Record elsewhere, and add the file.');
  const mimeType = format.replace(/;.*/, '');
  // An MP4 file comes in whole groups of pictures, so those are kept short.
  const settings = {
    mimeType: format,
    videoBitsPerSecond: 2_500_000,
    videoKeyFrameIntervalDuration: PIECE_MS,
  };
  const recorder = new MediaRecorder(stream, settings);
  let running: { tape: Tape; meter: ReturnType<typeof listenTo>; letPageGo(): void } | undefined;
  let earlierMs = 0;
  /** When it last started, unless it is paused. */
  let since: number | undefined;

  const millis = () => earlierMs + (since === undefined ? 0 : performance.now() - since);
  const stopped = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  void stopped.then(onInterrupted);
  recorder.addEventListener('dataavailable', ({ data }) => {
    if (running && running.tape.add(data, millis()) > MOST_BYTES) onInterrupted();
  });

  return {
    async record() {
      since = performance.now();
      if (running) return recorder.resume();
      recorder.start(PIECE_MS);
      running = {
        tape: startTape(vault, { fileName: `${name}.${EXTENSIONS[mimeType] ?? 'webm'}`, mimeType }),
        meter: listenTo(stream),
        letPageGo: holdPageOpen(() => true),
      };
    },

    pause() {
      earlierMs = millis();
      since = undefined;
      recorder.pause();
    },

    status: () => ({ millis: millis(), decibels: running?.meter.decibels() ?? -Infinity }),

    async finish() {
      if (!running) return undefined;
      recorder.stop();
      await stopped;
      void running.meter.close();
      return running.tape.end().finally(running.letPageGo);
    },
  };
}

export async function openRecorder(options: RecorderOptions): Promise<Recorder> {
  const { kind, flipped, onInterrupted } = options;
  const stream = await openStream(kind, (kind === 'photo') === flipped ? 'user' : 'environment');
  const switchOff = () => stream.getTracks().forEach((track) => track.stop());
  try {
    for (const track of stream.getTracks()) track.addEventListener('ended', onInterrupted);
    const capture =
      kind === 'photo' ? stillCapture(stream, options) : movingCapture(stream, FORMATS[kind], options);
    const [picture] = stream.getVideoTracks();
    const facing = picture?.getSettings().facingMode;
    const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(
      (one) => one.kind === 'videoinput',
    );
    return {
      ...capture,
      camera: picture && {
        stream,
        mirrored: facing !== 'environment',
        hasOther: Boolean(facing) && cameras.length > 1,
      },
      finish: () => capture.finish().finally(switchOff),
    };
  } catch (failure) {
    switchOff();
    throw failure;
  }
}
