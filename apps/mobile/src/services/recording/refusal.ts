export type Device = 'microphone' | 'camera' | 'camera and microphone';

/** The owner, or their system, has not let the app use it. */
export class AccessRefused extends Error {
  constructor(readonly device: Device) {
    super(`Sealpost is not allowed to use your ${device}`);
  }
}
