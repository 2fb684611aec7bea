import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { reportFailure, toast } from '@/components/kit';
import { useVault } from '@/hooks/useVault';
import { openRecorder } from '@/services/recording/recorder';
import { offerRecording } from '@/store/items/recordings';
import type { Recorder, RecorderOptions } from '@/types/recording';

type RecorderState =
  | { step: 'opening' }
  | { step: 'failed'; failure: unknown }
  | { step: 'ready' | 'recording' | 'paused'; recorder: Recorder };

async function keep(recorder: Recorder, accountId: string) {
  const recording = await recorder.finish();
  if (recording) offerRecording(recording, accountId);
}

/**
 * Holds the microphone or camera for as long as the component is there. However it goes, by a button or a lock,
 * what was recorded joins the picked files. The options are read once.
 */
export function useRecorder(wanted: Pick<RecorderOptions, 'kind' | 'name' | 'flipped'>, onEnd: () => void) {
  const vault = useVault();
  const [options] = useState(wanted);
  const [state, setState] = useState<RecorderState>({ step: 'opening' });
  const starting = useRef(false);
  const end = useLatestCallback(onEnd);

  useEffect(() => {
    let present = true;
    function letGo() {
      if (!present) return;
      present = false;
      opening
        .then(
          (recorder) => keep(recorder, vault.contents.account.id),
          () => undefined,
        )
        .catch(() => toast.error('The recording could not be kept. This device may be out of space.'));
    }
    function onInterrupted() {
      if (!present) return;
      // At once, since an app in the background may not get to draw again.
      letGo();
      end();
      toast.info('The recording was interrupted. What came before is kept.');
    }
    const opening = openRecorder({ ...options, vault, onInterrupted });
    opening.then(
      (recorder) => setState({ step: 'ready', recorder }),
      (failure: unknown) => setState({ step: 'failed', failure }),
    );
    return letGo;
  }, [options, vault, end]);

  async function record(recorder: Recorder) {
    if (starting.current) return;
    starting.current = true;
    try {
      await recorder.record();
      if (options.kind === 'photo') end();
      else setState({ step: 'recording', recorder });
    } catch (failure) {
      if (state.step === 'ready') setState({ step: 'failed', failure });
      else reportFailure(failure);
    }
    starting.current = false;
  }

  function pause(recorder: Recorder) {
    recorder.pause();
    setState({ step: 'paused', recorder });
  }

  return { state, record, pause };
}
