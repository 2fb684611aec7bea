import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Card, radius, Text, useTheme } from '@/components/kit';
import { textBlocks } from '@/services/items/plainText';

export interface MediaViewerProps {
  uri: string;
  title: string;
  /** The device has no decoder for it. */
  onUnplayable: () => void;
}

export function PhotoViewer({ uri, title, onUnplayable }: MediaViewerProps) {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      accessible
      accessibilityLabel={title}
      source={{ uri }}
      resizeMode="contain"
      onLoad={() =>
        Image.getSize(
          uri,
          (width, height) => setAspectRatio(width / height),
          () => {},
        )
      }
      onError={onUnplayable}
      style={[styles.media, { aspectRatio, backgroundColor: useTheme().colours.surface }]}
    />
  );
}

export function VideoViewer({ uri, title, onUnplayable }: MediaViewerProps) {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onUnplayable());
  return (
    <VideoView
      aria-label={title}
      player={player}
      nativeControls
      contentFit="contain"
      playsInline
      style={[styles.media, styles.video]}
    />
  );
}

export function TextViewer({ text }: { text: string }) {
  return (
    <Card style={styles.page}>
      {textBlocks(text).map((block, index) => (
        <Text key={index} selectable>
          {block}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  media: { width: '100%', maxHeight: 560, borderRadius: radius.card, overflow: 'hidden' },
  video: { aspectRatio: 4 / 3, backgroundColor: 'black' },
  page: { gap: 0 },
});
