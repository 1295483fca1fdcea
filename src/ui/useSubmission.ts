import { useRef, useState } from 'react';

import { useDevice } from '../device/DeviceContext';

export const SAVE_ERROR_MESSAGE = "Couldn't save — try again";

interface Submission {
  /** Runs `action` unless an earlier one is still running. Never rejects. */
  submitAction: (action: () => Promise<void> | void) => Promise<void>;
  isSubmitting: boolean;
  hasFailed: boolean;
}

/** The state behind a busy button and the error banner above it. */
export function useSubmission(): Submission {
  const { playHaptic } = useDevice();
  const [status, setStatus] = useState<'idle' | 'submitting' | 'failed'>('idle');
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  const submitAction: Submission['submitAction'] = async (action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('submitting');
    try {
      await action();
      setStatus('idle');
    } catch {
      playHaptic('error');
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  };

  return { submitAction, isSubmitting: status === 'submitting', hasFailed: status === 'failed' };
}
