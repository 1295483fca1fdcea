import Big from 'big.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountHeadline } from '../../components/billing/AmountHeadline';
import { describeBalance, type QuoteBalance } from '../../domain/billing/quoteBalance';
import { ZERO_MONEY } from '../../domain/money';
import type { QuoteStatus } from '../../domain/schemas/quote';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface QuoteBalanceCardProps {
  status: QuoteStatus;
  quoteBalance: QuoteBalance;
}

function getPaidFraction({ total, paid }: QuoteBalance): number {
  if (paid === ZERO_MONEY) return 0;
  return total === ZERO_MONEY ? 1 : new Big(paid).div(total).toNumber();
}

export function QuoteBalanceCard({ status, quoteBalance }: QuoteBalanceCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  const { total, paid, balance } = quoteBalance;
  const isPaidInFull = paid !== ZERO_MONEY && balance === ZERO_MONEY;
  const headline = describeBalance(quoteBalance, status) ?? {
    label: 'Estimated total',
    amount: total,
  };

  return (
    <Card variant="hero" style={styles.card}>
      <AmountHeadline {...headline} isOnHero />
      <ProgressBar fraction={getPaidFraction(quoteBalance)} accessibilityLabel="Paid" isOnHero />
      <View style={styles.amounts}>
        <Text variant="secondary" color="onHeroMuted" isTabular>
          {isPaidInFull ? 'Paid in full' : `${formatMoney(paid)} paid`}
        </Text>
        <Text variant="secondary" color="onHeroMuted" isTabular>
          {isPaidInFull ? formatMoney(total) : `of ${formatMoney(total)}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
