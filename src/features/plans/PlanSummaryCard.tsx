import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanProgressBar } from '../../components/PlanProgressBar';
import {
  canBookVisits,
  formatVisitsDone,
  type PlanProgress,
} from '../../domain/plans/planProgress';
import type { CarePlan } from '../../domain/schemas/plan';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { TileRow } from '../../ui/TileRow';

import { usePlanStatusChange } from './usePlanStatusChange';

interface PlanSummaryCardProps {
  plan: CarePlan;
  progress: PlanProgress;
  onBookVisits: () => void;
}

/** The plan's progress and fee, and its next step. */
export function PlanSummaryCard({ plan, progress, onBookVisits }: PlanSummaryCardProps): ReactNode {
  const { doneCount, bookedCount, toBookCount } = progress;
  const { formatMoney, formatNumber } = useFormatters();
  const changeStatus = usePlanStatusChange(plan);
  const isBookable = canBookVisits(plan.status);

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.progress}>
        <Text variant="title" color="onHero">
          {formatVisitsDone(doneCount, plan.plannedVisits)}
        </Text>
        <PlanProgressBar progress={progress} isOnHero />
      </View>
      <TileRow>
        <Figure isOnHero label="Booked" value={formatNumber(bookedCount)} />
        <Figure
          isOnHero
          label={isBookable ? 'To book' : 'Not booked'}
          value={formatNumber(toBookCount)}
        />
        <Figure isOnHero label="Fee" value={formatMoney(plan.estimatedFee)} />
      </TileRow>
      {isBookable && toBookCount > 0 && (
        <Button label="Book visits" icon={CalendarPlus} variant="hero" onPress={onBookVisits} />
      )}
      {isBookable && toBookCount === 0 && bookedCount === 0 && (
        <Button
          label="Complete plan"
          icon={Check}
          variant="hero"
          onPress={() => changeStatus('Completed')}
        />
      )}
      {plan.status === 'On Hold' && (
        <Button
          label="Resume plan"
          icon={Play}
          variant="hero"
          onPress={() => changeStatus('Active')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 }, progress: { gap: 10 } });
