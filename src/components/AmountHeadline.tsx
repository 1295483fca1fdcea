import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Money } from '../domain/money';
import { useFormatters } from '../ui/FormattersContext';
import { Text } from '../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../ui/theme/typography';

interface AmountHeadlineProps {
  label: string;
  amount: Money;
  isOnHero?: boolean;
}

/** The main amount of a card, below its label. Screen readers announce both as one element. */
export function AmountHeadline({ label, amount, isOnHero }: AmountHeadlineProps): ReactNode {
  const amountText = useFormatters().formatMoney(amount);
  return (
    <View accessible aria-label={`${label}: ${amountText}`} style={{ maxWidth: '100%' }}>
      <Text variant="secondary" color={isOnHero ? 'onHeroMuted' : 'textMuted'}>
        {label}
      </Text>
      <Text
        variant="display"
        color={isOnHero ? 'onHero' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {amountText}
      </Text>
    </View>
  );
}
