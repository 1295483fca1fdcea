import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';

import { useRecordsSelector } from '../../data/hooks';
import { countActivePlans } from '../../data/queries/planQueries';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { useFormatters } from '../../ui/FormattersContext';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { TabHeader } from '../../ui/screen/TabHeader';

import { PlanList } from './PlanList';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactNode {
  const { formatNumber } = useFormatters();
  const hasPlans = useRecordsSelector(({ plans }) => plans.size > 0);
  const activeCount = useRecordsSelector(countActivePlans);

  const openEditor = (): void => navigation.navigate('PlanEditor');
  const openPlan = useCallback(
    (planId: string) => navigation.navigate('PlanDetail', { planId }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader title="Plans" overline={`${formatNumber(activeCount)} active`} />
      {hasPlans ? (
        <PlanList onOpenPlan={openPlan} />
      ) : (
        <ScrollContent hasFloatingButton>
          <EmptyState
            icon={ClipboardList}
            title="No plans yet"
            message="A plan keeps a series of visits and its fee together, and books them all at once."
          >
            <Button label="Add plan" icon={Plus} onPress={openEditor} />
          </EmptyState>
        </ScrollContent>
      )}
      <FloatingAddButton label="New plan" onPress={openEditor} />
    </Screen>
  );
}
