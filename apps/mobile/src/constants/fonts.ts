import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Imported one weight at a time: the package's index would bundle all eighteen. */
export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };
