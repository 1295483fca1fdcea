import type { ReactNode } from 'react';

import { AmountHeadline } from '../../components/billing/AmountHeadline';
import { PAYMENT_METHOD_STYLES } from '../../components/billing/paymentMethodStyles';
import { sumPayments, sumPaymentsByMethod } from '../../domain/billing/takings';
import type { Payment } from '../../domain/schemas/payment';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { useFormatters } from '../../ui/FormattersContext';
import { SegmentedBar } from '../../ui/SegmentedBar';
import { TileRow } from '../../ui/TileRow';

const UNFILLED_SEGMENTS = [{ tone: null, weight: 1 }];

// Flex weights that sum to less than 1 leave part of the bar empty, so the weights are in cents.
const CENTS_PER_UNIT = 100;

interface TakingsCardProps {
  label: string;
  payments: readonly Payment[];
  /** A TextButton beside the label. */
  action?: ReactNode;
}

/** The total of `payments`, and its split by method. */
export function TakingsCard({ label, payments, action }: TakingsCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  const methodTotals = sumPaymentsByMethod(payments);
  const segments = methodTotals.map(({ method, total }) => ({
    tone: PAYMENT_METHOD_STYLES[method].tone,
    weight: Number(total) * CENTS_PER_UNIT,
  }));

  return (
    <Card style={{ gap: 10 }}>
      <AmountHeadline label={label} amount={sumPayments(payments)} action={action} />
      <SegmentedBar segments={payments.length > 0 ? segments : UNFILLED_SEGMENTS} />
      <TileRow>
        {methodTotals.map(({ method, total }) => (
          <Figure key={method} label={method} value={formatMoney(total)} />
        ))}
      </TileRow>
    </Card>
  );
}
