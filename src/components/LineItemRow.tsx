import type { ReactNode } from 'react';

import { calculateLineTotal } from '../domain/money';
import type { LineItem } from '../domain/schemas/lineItem';
import { useFormatters } from '../ui/FormattersContext';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function LineItemRow({ line }: { line: LineItem }): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={line.label}
      subtitle={`${line.qty} × ${formatMoney(line.unitFee)}`}
      summary={
        <Text weight="semibold" isTabular>
          {formatMoney(calculateLineTotal(line))}
        </Text>
      }
    />
  );
}
