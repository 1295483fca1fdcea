import { memo, type ReactNode } from 'react';

import { useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { Payment } from '../../domain/schemas/payment';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../ui/FormattersContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

import { PAYMENT_METHOD_STYLES } from './paymentMethodStyles';

interface PaymentRowProps {
  payment: Payment;
  /** Shows the method and the date instead, for the payments of one desk file or one quote. */
  isDeskFileHidden?: boolean;
  onPress: (paymentId: string) => void;
}

export const PaymentRow = memo(function PaymentRow({
  payment,
  isDeskFileHidden,
  onPress,
}: PaymentRowProps): ReactNode {
  const { id, amount, date, method, note } = payment;
  const today = useCurrentDate();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const deskFile = useRecord('deskFiles', payment.deskFileId);
  const quote = useRecord('quotes', payment.quoteId);

  return (
    <ListRow
      title={isDeskFileHidden ? method : getDeskFileTitle(deskFile)}
      subtitle={
        isDeskFileHidden
          ? joinDetails(formatRelativeDate(date, today), note)
          : joinDetails(method, note || quote?.title)
      }
      leading={<IconTile {...PAYMENT_METHOD_STYLES[method]} />}
      summary={
        <Text weight="semibold" isTabular>
          {formatMoney(amount)}
        </Text>
      }
      onPress={() => onPress(id)}
    />
  );
});
