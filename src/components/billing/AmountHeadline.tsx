import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Money } from '../../domain/money';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';

interface AmountHeadlineProps {
  label: string;
  amount: Money;
  isOnHero?: boolean;
  /** A TextButton beside the label. */
  action?: ReactNode;
}

/** The main amount of a card, below its label. Screen readers announce both as one element. */
export function AmountHeadline({
  label,
  amount,
  isOnHero,
  action,
}: AmountHeadlineProps): ReactNode {
  const amountText = useFormatters().formatMoney(amount);
  return (
    <View style={Boolean(action) && styles.withAction}>
      <View style={[styles.labelLine, Boolean(action) && styles.labelLineWithAction]}>
        <Text
          aria-hidden
          variant="secondary"
          color={isOnHero ? 'onHeroMuted' : 'textMuted'}
          style={styles.label}
        >
          {label}
        </Text>
        {action}
      </View>
      <View accessible aria-label={`${label}: ${amountText}`} style={styles.amount}>
        <Text
          variant="display"
          color={isOnHero ? 'onHero' : 'text'}
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {amountText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  amount: { alignSelf: 'flex-start', maxWidth: '100%' },
  // The negative margins offset the height that the action's touch target adds to the label.
  withAction: { marginTop: -SPACING.md },
  labelLineWithAction: { marginBottom: -SPACING.sm },
});
