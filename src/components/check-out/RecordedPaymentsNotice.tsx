import type { ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listDeskFilePayments } from '../../data/queries/listDeskFilePayments';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';

interface RecordedPaymentsNoticeProps {
  deskFileId: string;
  /** The check-out's own payment, which is stored before the sheet closes. */
  excludedPaymentId: string;
}

/** Lists today's payments, such as one that remains after "Undo status" on a completed visit. */
export function RecordedPaymentsNotice({
  deskFileId,
  excludedPaymentId,
}: RecordedPaymentsNoticeProps): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const { formatMoney } = useFormatters();
  const paymentTexts = listDeskFilePayments(records, deskFileId, today)
    .filter(({ id }) => id !== excludedPaymentId)
    .map(({ amount, method }) => `${formatMoney(amount)} (${method})`);
  if (paymentTexts.length === 0) return null;
  return <Banner kind="warning" message={`Already paid today: ${paymentTexts.join(', ')}.`} />;
}
