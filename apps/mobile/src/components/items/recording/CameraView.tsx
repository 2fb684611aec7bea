import type { ReactNode } from 'react';
import type { Recorder } from '@/types/recording';

/** A phone's camera has a screen of its own. */
export const CameraView: (camera: NonNullable<Recorder['camera']>) => ReactNode = () => null;
