import type { ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listDeskFilePayments } from '../../data/queries/listDeskFilePayments';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { formatInlineDate } from '../../domain/format/formatInlineDate';
import type { LocalDate } from '../../domain/localDate';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';

interface RecordedPaymentsNoticeProps {
  deskFileId: string;
  date: LocalDate;
  /** The check-out's own payment, which is stored before the sheet closes. */
  excludedPaymentId: string;
}

/** Lists the payments of `date`, such as one that remains after "Undo status". */
export function RecordedPaymentsNotice({
  deskFileId,
  date,
  excludedPaymentId,
}: RecordedPaymentsNoticeProps): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const formatters = useFormatters();
  const paymentTexts = listDeskFilePayments(records, deskFileId, date)
    .filter(({ id }) => id !== excludedPaymentId)
    .map(({ amount, method }) => `${formatters.formatMoney(amount)} (${method})`);
  if (paymentTexts.length === 0) return null;

  const dateText = formatInlineDate(date, today, formatters);
  return (
    <Banner kind="warning" message={`Already paid ${dateText}: ${paymentTexts.join(', ')}.`} />
  );
}
