import { useEffect, useRef, type ComponentProps } from 'react';
import { radius } from '@/components/kit';
import type * as onPhone from './CameraView';

/** People expect to see themselves as in a mirror. What is recorded is the right way round. */
export function CameraView({ stream, mirrored }: ComponentProps<typeof onPhone.CameraView>) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return (
    <video
      ref={video}
      aria-label="What your camera sees"
      autoPlay
      muted
      playsInline
      style={{
        maxWidth: '100%',
        maxHeight: '52vh',
        borderRadius: radius.card,
        background: 'black',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
