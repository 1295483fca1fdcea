import List from 'lucide-react-native/icons/list';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { calculateTotal } from '../../domain/money';
import { buildFlatFeeLines } from '../../domain/plans/planQuote';
import type { LineItemFields } from '../../domain/schemas/lineItemForm';
import type { CarePlan } from '../../domain/schemas/plan';
import { useFormatters } from '../../ui/FormattersContext';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/sheet/Sheet';

interface QuoteTotalSheetProps {
  plan: CarePlan;
  lines: readonly LineItemFields[];
  onSelectLines: (quoteLines: readonly LineItemFields[]) => void;
  onClose: () => void;
}

/** Asks which total to quote when the plan's fee differs from the sum of its lines. */
export function QuoteTotalSheet({
  plan,
  lines,
  onSelectLines,
  onClose,
}: QuoteTotalSheetProps): ReactNode {
  const { formatMoney } = useFormatters();

  function selectLines(quoteLines: readonly LineItemFields[]): void {
    onClose();
    onSelectLines(quoteLines);
  }

  return (
    <Sheet
      title="Quote which total?"
      subtitle="This plan's fee differs from the sum of its lines."
      onClose={onClose}
    >
      <RowGroup>
        <MenuRow
          icon={Tag}
          tone="teal"
          title={`Plan fee: ${formatMoney(plan.estimatedFee)}`}
          subtitle="One price, with the lines included"
          onPress={() => selectLines(buildFlatFeeLines(plan, lines))}
        />
        <MenuRow
          icon={List}
          title={`Sum of lines: ${formatMoney(calculateTotal(lines))}`}
          subtitle="Each line at its own fee"
          onPress={() => selectLines(lines)}
        />
      </RowGroup>
    </Sheet>
  );
}
