import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EstimateFigure } from './EstimateFigure';
import { EstimateNote } from './EstimateNote';
import { calculateEstimate } from '../../domain/estimate';
import {
  parseEstimateInput,
  type EstimateFields,
  type EstimateFormValues,
} from '../../domain/schemas/estimateForm';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { createStylesHook } from '../../ui/theme/useTheme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

interface EstimateSummaryProps {
  control: Control<EstimateFormValues, unknown, EstimateFields>;
}

/** The live outputs. While the keyboard is open they shrink, to leave room for the focused field. */
export function EstimateSummary({ control }: EstimateSummaryProps): ReactNode {
  const styles = useStyles();
  const { locale, formatDate, formatMoney, formatNumber } = useFormatters();
  const isCompact = useKeyboardState(({ isVisible }) => isVisible);
  const mainSize = useIsNarrowLayout() ? 'medium' : 'large';
  const detailSize = isCompact ? 'compact' : 'small';
  const input = useWatch({
    control,
    compute: (values: EstimateFormValues) => parseEstimateInput(values, locale.decimalSeparator),
  });
  const estimate = input && calculateEstimate(input);

  return (
    <Card variant="hero" style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.figures}>
        <EstimateFigure
          label="Per visit"
          value={estimate && formatMoney(estimate.perVisitAmount)}
          size={isCompact ? 'compact' : mainSize}
        />
        <EstimateFigure
          label="Completion"
          value={estimate && formatDate(estimate.completionDate, 'monthDayYear')}
          size={isCompact ? 'compact' : 'medium'}
          style={styles.trailingFigure}
        />
      </View>
      {!isCompact && <View style={styles.divider} />}
      <View style={styles.figures}>
        <EstimateFigure
          label="Total"
          value={estimate && formatMoney(estimate.total)}
          size={detailSize}
          style={styles.detailFigure}
        />
        <EstimateFigure
          label="Balance"
          value={estimate && formatMoney(estimate.balance)}
          size={detailSize}
          style={styles.detailFigure}
        />
        <EstimateFigure
          label="Chair time"
          value={estimate && `${formatNumber(estimate.chairMinutes)} min`}
          size={detailSize}
          style={styles.detailFigure}
        />
      </View>
      <EstimateNote estimate={estimate} hasInvalidInput={input === null} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: 14,
  },
  compactCard: {
    gap: SPACING.xxs,
    marginBottom: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  detailFigure: { flexGrow: 1 },
  trailingFigure: { alignItems: 'flex-end' },
  divider: { height: 1, backgroundColor: colors.heroMuted },
}));
