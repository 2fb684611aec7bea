import { useContext, useDeferredValue, type ComponentProps } from 'react';
import { useBackCloses } from '@/hooks/useSystemBack';
import { CoverableModal } from './Dialog';
import { Screen, ScreenSurroundings } from './Screen';
import { PromptLayer } from './Sheet';

export type FullScreenProps = ComponentProps<typeof Screen> & { title: string; back: () => void };

function Overlay(screen: FullScreenProps) {
  const { banner } = useContext(ScreenSurroundings);
  useBackCloses(screen.back);
  return (
    <CoverableModal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={screen.title}
      onRequestClose={screen.back}
      supportedOrientations={['portrait', 'landscape']}
    >
      <ScreenSurroundings value={{ banner, overSheets: true }}>
        <Screen {...screen} />
      </ScreenSurroundings>
      <PromptLayer />
    </CoverableModal>
  );
}

/** A Screen laid over whatever is in front, sheets included, for a task that hands its result straight back. */
export function FullScreen(screen: FullScreenProps) {
  // As with a Sheet, one that is open from the start comes after the sheet that it lies over.
  return useDeferredValue(true, false) ? <Overlay {...screen} /> : null;
}
