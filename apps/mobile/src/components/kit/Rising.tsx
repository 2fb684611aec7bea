import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { entrance } from '@/constants/theme';

/** A view that slides up into its place. */
export function Rising({ style, ...props }: ViewProps) {
  const rise = useSharedValue<number>(entrance.distance);
  // `withTiming` jumps to the end for those who have asked for less motion.
  useEffect(() => rise.set(withTiming(0, { duration: entrance.duration })), [rise]);
  const risen = useAnimatedStyle(() => ({ transform: [{ translateY: rise.get() }] }));
  return <Animated.View style={[style, risen]} {...props} />;
}
