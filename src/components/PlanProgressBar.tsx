import type { ReactNode } from 'react';

import type { PlanProgress } from '../domain/plans/planProgress';
import { SegmentedBar, splitIntoSteps } from '../ui/SegmentedBar';

interface PlanProgressBarProps {
  progress: PlanProgress;
  isOnHero?: boolean;
}

export function PlanProgressBar({ progress, isOnHero }: PlanProgressBarProps): ReactNode {
  const segments = splitIntoSteps([
    { tone: 'teal', weight: progress.doneCount },
    { tone: 'blue', weight: progress.bookedCount },
    { tone: null, weight: progress.toBookCount },
  ]);
  return <SegmentedBar segments={segments} isOnHero={isOnHero} />;
}
