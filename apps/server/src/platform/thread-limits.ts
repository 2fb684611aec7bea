import type { ResourceLimits } from 'node:worker_threads';

/** Left alone, each busy thread takes 48 MB for short-lived objects, and a rush would pass a small machine's memory. */
export const THREAD_LIMITS: ResourceLimits = { maxYoungGenerationSizeMb: 6 };
