import { ProgressBar } from '@/components/kit';

/** Shown only where working out a key is slow enough to report its progress. */
export function KeyProgress({ busy, progress }: { busy: boolean; progress: number }) {
  return busy && progress > 0 ? <ProgressBar label="Working out your key" value={progress} /> : null;
}
