import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** Under any other kind of screen the router sets `display: none`, and going back would lay every row out again. */
export const presentation = 'transparentModal';

/** While covered, a screen is hidden from sight, the keyboard and screen readers, and keeps its layout. */
export function Coverable({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        contain: 'strict',
        contentVisibility,
      }}
    >
      {children}
    </div>
  );
}
