import type { ReactNode } from 'react';

import type { PlanProgress } from '../domain/planProgress';
import { SegmentedBar, splitIntoSteps } from '../ui/SegmentedBar';

export function PlanProgressBar({ progress }: { progress: PlanProgress }): ReactNode {
  return (
    <SegmentedBar
      segments={splitIntoSteps([
        { tone: 'teal', weight: progress.doneCount },
        { tone: 'blue', weight: progress.bookedCount },
        { tone: null, weight: progress.toBookCount },
      ])}
    />
  );
}
