import type { ReactNode } from 'react';

import { formatLineAmount } from '../../domain/billing/lineItemLabels';
import { ZERO_MONEY } from '../../domain/money';
import type { LineItem } from '../../domain/schemas/lineItem';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function LineItemRow({ line }: { line: LineItem }): ReactNode {
  const formatters = useFormatters();
  const quantityText = formatters.formatNumber(line.qty);
  return (
    <ListRow
      title={line.label}
      subtitle={
        line.unitFee === ZERO_MONEY
          ? `Quantity ${quantityText}`
          : `${quantityText} × ${formatters.formatMoney(line.unitFee)}`
      }
      summary={
        <Text weight="semibold" isTabular>
          {formatLineAmount(line, formatters)}
        </Text>
      }
    />
  );
}
