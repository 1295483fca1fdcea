import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { calculateEstimate } from '../../domain/billing/estimate';
import {
  parseEstimateInput,
  type EstimateFields,
  type EstimateFormValues,
} from '../../domain/schemas/estimateForm';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { createStylesHook } from '../../ui/theme/useTheme';
import { useFontScale } from '../../ui/useFontScale';

import { EstimateFigure } from './EstimateFigure';
import { EstimateNote } from './EstimateNote';

// On a shorter screen, the full summary and the keyboard leave no room for the focused field. The
// size must not follow the keyboard: the form scrolls by the position measured before it opens.
const MIN_FULL_SIZE_SCREEN_HEIGHT = 780;

interface EstimateSummaryProps {
  control: Control<EstimateFormValues, unknown, EstimateFields>;
}

/** The live outputs, which stay above the scrolling fields. */
export function EstimateSummary({ control }: EstimateSummaryProps): ReactNode {
  const styles = useStyles();
  const { locale, formatDate, formatMoney, formatNumber } = useFormatters();
  const isCompact = useWindowDimensions().height / useFontScale() < MIN_FULL_SIZE_SCREEN_HEIGHT;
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
          size={isCompact ? 'small' : 'large'}
        />
        <EstimateFigure
          label="Completion"
          value={estimate && formatDate(estimate.completionDate, 'monthDayYear')}
          size={isCompact ? 'small' : 'medium'}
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
    gap: 3,
    marginBottom: SPACING.xs,
    paddingVertical: SPACING.sm,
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
