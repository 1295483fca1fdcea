import type { ReactNode } from 'react';

import { LineItemRow } from '../../components/line-items/LineItemRow';
import { TotalRow } from '../../components/line-items/TotalRow';
import { calculateTotal } from '../../domain/money';
import type { PlanLine } from '../../domain/schemas/lineItem';
import type { CarePlan } from '../../domain/schemas/plan';
import { useFormatters } from '../../ui/FormattersContext';
import { NotesRow } from '../../ui/NotesRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';

interface PlanFeeSectionProps {
  plan: CarePlan;
  lines: readonly PlanLine[];
}

export function PlanFeeSection({ plan, lines }: PlanFeeSectionProps): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <Section title={lines.length > 0 ? 'Services and fee' : 'Fee'}>
      <RowGroup>
        {lines.map((line) => (
          <LineItemRow key={line.id} line={line} />
        ))}
        {plan.feeOverridden && lines.length > 0 && (
          <ValueRow label="Sum of lines">{formatMoney(calculateTotal(lines))}</ValueRow>
        )}
        <TotalRow label="Estimated fee" amount={plan.estimatedFee} />
        {plan.notes !== '' && <NotesRow label="Notes" notes={plan.notes} />}
      </RowGroup>
    </Section>
  );
}
