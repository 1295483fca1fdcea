import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRecord, useRecordsSelector } from '../data/hooks';
import { getPlanProgress } from '../data/queries/planQueries';
import { getDeskFileLabel } from '../domain/deskFileLabels';
import { formatPlanProgress, type PlanProgress } from '../domain/plans/planProgress';
import type { CarePlan } from '../domain/schemas/plan';
import { useFormatters } from '../ui/FormattersContext';
import { SampleTag } from '../ui/SampleTag';
import { Text } from '../ui/Text';
import { RADII, SPACING } from '../ui/theme/metrics';
import { createStylesHook } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';

import { PlanProgressBar } from './PlanProgressBar';
import { StatusBadge } from './StatusBadge';

interface PlanCardProps {
  plan: CarePlan;
  /** For a list of one desk file's plans. */
  isDeskFileHidden?: boolean;
  onPress: (planId: string) => void;
}

/** Selects each count as a primitive, so that only a change to one of them re-renders the card. */
function usePlanProgress(plan: CarePlan): PlanProgress {
  return {
    doneCount: useRecordsSelector((records) => getPlanProgress(records, plan).doneCount),
    bookedCount: useRecordsSelector((records) => getPlanProgress(records, plan).bookedCount),
    toBookCount: useRecordsSelector((records) => getPlanProgress(records, plan).toBookCount),
  };
}

export const PlanCard = memo(function PlanCard({
  plan,
  isDeskFileHidden,
  onPress,
}: PlanCardProps): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const deskFile = useRecord('deskFiles', plan.deskFileId);
  const progress = usePlanProgress(plan);

  return (
    <Touchable onPress={() => onPress(plan.id)} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text weight="semibold" numberOfLines={2} style={styles.shrinkable}>
              {plan.title}
            </Text>
            {plan.isSample && <SampleTag />}
          </View>
          {!isDeskFileHidden && (
            <Text variant="secondary" color="textMuted" numberOfLines={2}>
              {getDeskFileLabel(deskFile)}
            </Text>
          )}
        </View>
        <StatusBadge status={plan.status} />
      </View>
      <PlanProgressBar progress={progress} />
      <View style={styles.footer}>
        <Text variant="secondary" color="textMuted" style={styles.shrinkable}>
          {formatPlanProgress(plan, progress)}
        </Text>
        <Text weight="semibold" isTabular>
          {formatMoney(plan.estimatedFee)}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  shrinkable: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.xs,
  },
}));
