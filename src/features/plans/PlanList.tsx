import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanCard } from '../../components/PlanCard';
import { useRecords } from '../../data/hooks';
import { listPlans, PLAN_STATUS_ORDER } from '../../data/queries/planQueries';
import type { CarePlan, PlanStatus } from '../../domain/schemas/plan';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { NoMatchState } from '../../ui/NoMatchState';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme/metrics';
import { useListCriteria } from '../../ui/useListCriteria';
import { VirtualList } from '../../ui/VirtualList';

type PlanFilter = 'All' | PlanStatus;

const PLAN_FILTERS: readonly PlanFilter[] = ['All', ...PLAN_STATUS_ORDER];

export function PlanList({ onOpenPlan }: { onOpenPlan: (planId: string) => void }): ReactNode {
  const records = useRecords();
  const { query, activeFilter: status, ...criteria } = useListCriteria<PlanStatus>();
  const listRef = useRef<FlashListRef<CarePlan>>(null);
  useScrollToTop(listRef);

  const plans = useMemo(() => listPlans(records, { status, query }), [records, status, query]);

  return (
    <>
      <Toolbar>
        <SearchField
          accessibilityLabel="Search plans"
          placeholder="Title, note or desk file"
          {...criteria.searchFieldProps}
        />
        <ChoiceChips options={PLAN_FILTERS} {...criteria.filterChipsProps} />
      </Toolbar>
      <VirtualList
        ref={listRef}
        data={plans}
        scrollResetKey={criteria.scrollResetKey}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PlanCard plan={item} onPress={onOpenPlan} />
          </View>
        )}
        ListEmptyComponent={
          <NoMatchState query={query} filterLabel={status} onClear={criteria.clearCriteria} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
