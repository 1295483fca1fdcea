import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { PlanCard } from '../../components/PlanCard';
import { useRecords } from '../../data/hooks';
import { listPlans } from '../../data/queries/planQueries';
import type { StackNavigation } from '../../navigation/routes';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';

import { PreviewSection } from './PreviewSection';

const MAX_CARD_COUNT = 3;

export function PlansSection(): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { openPlan } = useRecordNavigation();
  const records = useRecords();
  const plans = useMemo(() => listPlans(records, { status: 'Active' }), [records]);

  // A new stack state also clears the search text and the filter that the tab was left with.
  const openPlansTab = (): void => navigate('PlansTab', { state: { routes: [{ name: 'Plans' }] } });

  return (
    <PreviewSection title="Active plans" totalCount={plans.length} onSeeAll={openPlansTab}>
      {plans.slice(0, MAX_CARD_COUNT).map((plan) => (
        <PlanCard key={plan.id} plan={plan} onPress={openPlan} />
      ))}
    </PreviewSection>
  );
}
