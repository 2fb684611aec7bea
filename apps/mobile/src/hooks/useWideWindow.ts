import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

export const useWideWindow = () => useWindowDimensions().width >= size.wideWindow;
