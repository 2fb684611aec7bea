import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

export const useWideWindow = () => useWindowDimensions().width >= size.wideWindow;

/** Whether a list and its details fit side by side, next to the rail. */
export const useRoomForTwo = () => useWindowDimensions().width >= size.splitWindow;
