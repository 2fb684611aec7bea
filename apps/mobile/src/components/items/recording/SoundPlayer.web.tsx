import { useTheme } from '@/components/kit';
import type { MediaViewerProps } from '../viewers';

export function SoundPlayer({ uri, title, onUnplayable }: MediaViewerProps) {
  const colorScheme = useTheme().scheme;
  return (
    <audio
      controls
      src={uri}
      aria-label={title}
      onError={onUnplayable}
      style={{ width: '100%', colorScheme }}
    />
  );
}
