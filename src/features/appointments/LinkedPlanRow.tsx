import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { getPlanProgress } from '../../data/queries/planQueries';
import { hasLoaded } from '../../data/records/Records';
import { formatPlanProgress } from '../../domain/plans/planProgress';
import { MenuRow } from '../../ui/MenuRow';
import { SkeletonRows } from '../../ui/SkeletonRows';

interface LinkedPlanRowProps {
  planId: string;
  onPress: (planId: string) => void;
}

export function LinkedPlanRow({ planId, onPress }: LinkedPlanRowProps): ReactNode {
  const records = useRecords();
  const plan = records.plans.get(planId);
  if (!hasLoaded(records, 'history')) return <SkeletonRows rowCount={1} />;
  if (!plan) return null;
  return (
    <MenuRow
      title={plan.title}
      subtitle={formatPlanProgress(plan, getPlanProgress(records, plan))}
      icon={ClipboardList}
      onPress={() => onPress(planId)}
    />
  );
}
