import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useRecordsSelector } from '../../data/hooks';
import { getQuoteBalance } from '../../data/queries/quoteQueries';
import { isGreaterAmount, parseAmount, subtractMoney, ZERO_MONEY } from '../../domain/money';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

import type { PaymentControl } from './usePaymentForm';

interface RemainingBalanceNoticeProps {
  control: PaymentControl;
  quoteId: string;
  paymentId: string;
}

/** Shows the quote's balance after the typed amount. An overpayment warns and still saves. */
export function RemainingBalanceNotice({
  control,
  quoteId,
  paymentId,
}: RemainingBalanceNoticeProps): ReactNode {
  const { formatMoney, locale } = useFormatters();
  const amountText = useWatch({ control, name: 'amount' });
  const amount = parseAmount(amountText, locale.decimalSeparator) ?? ZERO_MONEY;
  const balance = useRecordsSelector(
    (records) => getQuoteBalance(records, quoteId, paymentId).balance,
  );

  if (isGreaterAmount(amount, balance)) {
    const overpaymentText = formatMoney(subtractMoney(amount, balance));
    return <Banner kind="warning" message={`The quote will be overpaid by ${overpaymentText}.`} />;
  }
  const remainingText =
    amount === balance ? 'Nothing' : formatMoney(subtractMoney(balance, amount));
  return (
    <Text variant="secondary" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
      {`${remainingText} left to pay${amount === ZERO_MONEY ? '' : ' after this payment'}`}
    </Text>
  );
}
