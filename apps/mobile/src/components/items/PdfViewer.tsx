import { isRunningInExpoGo } from 'expo';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, radius, Sheet, Text, useTheme } from '@/components/kit';
import type { MediaViewerProps } from './viewers';

/** The system's own reader: PDFKit or PdfRenderer. */
const Pages = lazy(() => import('react-native-pdf-renderer'));

/** Expo Go does not have that library. */
export const canShowPdf = () => !isRunningInExpoGo();

/** The first page, and the rest in a sheet, since the reader scrolls and zooms by itself and the screen scrolls too. */
export function PdfViewer({ uri, title, onUnplayable }: MediaViewerProps) {
  const { colours } = useTheme();
  const [reading, setReading] = useState(false);
  const [place, setPlace] = useState('');
  const ground = { backgroundColor: colours.surface };
  return (
    <Suspense>
      <View
        accessible
        aria-label={`The first page of ${title}`}
        pointerEvents="none"
        style={[styles.first, { borderColor: colours.border }]}
      >
        <Pages singlePage source={uri} style={ground} onError={onUnplayable} />
      </View>
      <Button icon="book-outline" label="Read it" onPress={() => setReading(true)} />
      <Sheet visible={reading} title={title} scroll={false} onClose={() => setReading(false)}>
        <Pages
          testID="pdf-pages"
          source={uri}
          style={ground}
          onError={onUnplayable}
          onPageChange={(index, count) => setPlace(`Page ${index + 1} of ${count}`)}
        />
        <Text variant="small" colour="muted" centred>
          {place}
        </Text>
      </Sheet>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  first: { height: 360, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
