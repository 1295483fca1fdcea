import { useState } from 'react';

import type { Progress } from '../../domain/batches';

interface ProgressStep {
  kind: 'progress';
  title: string;
  progress: Progress | null;
}

export interface SheetStep<Step> {
  /** Selects the open sheet. */
  step: Step | ProgressStep | null;
  setStep: (step: Step | null) => void;
  showProgress: (title: string, progress?: Progress) => void;
  /** Closes the sheet of this render's `step`, and not one that has replaced it since. */
  closeStep: () => void;
}

/** The state of a task that shows one sheet after another. */
export function useSheetStep<Step>(): SheetStep<Step> {
  const [step, setStep] = useState<Step | ProgressStep | null>(null);
  return {
    step,
    setStep,
    showProgress: (title, progress) =>
      setStep({ kind: 'progress', title, progress: progress ?? null }),
    closeStep: () => setStep((currentStep) => (currentStep === step ? null : currentStep)),
  };
}
