import type { PickedFile } from '@sealpost/client';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import {
  CameraType,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { adoptAll } from '../items/intake';
import { tidyingAfter } from '../items/picker';
import { AccessRefused } from './refusal';

const SHOTS: Record<'photo' | 'video', ImagePickerOptions> = {
  // Below 1 it is always a JPEG.
  photo: { mediaTypes: 'images', quality: 0.92 },
  video: {
    mediaTypes: 'videos',
    cameraType: CameraType.front,
    // A longer one could pass the limit on a file, and then could not be kept at all.
    videoMaxDuration: 10 * 60,
    videoExportPreset: VideoExportPreset.H264_1920x1080,
  },
};

async function take(kind: keyof typeof SHOTS, name: string): Promise<PickedFile[]> {
  // There the picker wants leave to write all of storage, which this app never asks for.
  if (Platform.OS === 'android' && Platform.Version < 29)
    throw new Error(
      'This needs Android 10 or later. Use your camera app, and add the result from your photos.',
    );
  if (!(await requestCameraPermissionsAsync()).granted) throw new AccessRefused('camera');
  // Without it iOS films in silence. Android's camera is another app, with a permission of its own.
  if (kind === 'video' && Platform.OS === 'ios' && !(await requestRecordingPermissionsAsync()).granted)
    throw new AccessRefused('microphone');
  return tidyingAfter(async () => {
    const { assets } = await launchCameraAsync(SHOTS[kind]);
    const named = (assets ?? []).map(({ uri, mimeType }) => ({
      uri,
      mimeType,
      name: name + uri.slice(uri.lastIndexOf('.')),
      recorded: true,
    }));
    return adoptAll(named);
  });
}

/** Opens the phone's own camera. `name` is the file's, without its extension. */
export const systemCamera: typeof take | undefined = take;
