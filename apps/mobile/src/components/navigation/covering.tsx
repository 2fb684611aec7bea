import type { NativeStackNavigationOptions } from 'expo-router';

/** A phone's own stack keeps a covered screen laid out. */
export const presentation: NativeStackNavigationOptions['presentation'] = 'card';
export { Fragment as Coverable } from 'react';
