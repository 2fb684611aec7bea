import { View, type ViewProps } from 'react-native';
import { entrance } from '@/constants/theme';

function rise(view: unknown) {
  if (!(view instanceof HTMLElement) || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  view.animate(
    { transform: [`translateY(${entrance.distance}px)`, 'none'] },
    { duration: entrance.duration, easing: 'ease-out' },
  );
}

/** The browser runs this off the main thread, which is busy drawing what the view holds. */
export const Rising = (props: ViewProps) => <View ref={rise} {...props} />;
