import type { Feature } from './feature';
import { operations } from './operations/feature';

export const features: Feature[] = [operations];
