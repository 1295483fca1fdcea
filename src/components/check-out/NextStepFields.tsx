import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { buildNextVisitPrefill } from '../../domain/appointments/checkOut';
import { getDatePart } from '../../domain/localDate';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';

import type { CheckOutFieldProps } from './CheckOutFieldProps';
import { NextStepRow } from './NextStepRow';
import { RecallDateChips, RecallField } from './RecallField';

export function NextStepFields(props: CheckOutFieldProps): ReactNode {
  const { deskFile, planVisit } = props.checkOut;
  const hasAmount = useWatch({
    control: props.form.control,
    name: 'amount',
    compute: (text) => text.trim() !== '',
  });
  return (
    <>
      <FieldFrame label="What comes next">
        <RowGroup>
          {hasAmount && <ReceiptField {...props} />}
          {planVisit?.isLastVisit && <CompletePlanField {...props} />}
          <BookNextVisitField {...props} />
          {deskFile && <RecallField {...props} />}
        </RowGroup>
      </FieldFrame>
      <RecallDateChips {...props} />
    </>
  );
}

function ReceiptField({ form: { control } }: CheckOutFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'isOpeningReceipt' }).field;
  return (
    <NextStepRow
      icon={Receipt}
      title="Show the receipt"
      subtitle="Print it or share it as a PDF"
      isChecked={value}
      onChange={onChange}
    />
  );
}

function CompletePlanField({ form: { control } }: CheckOutFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'isCompletingPlan' }).field;
  return (
    <NextStepRow
      icon={ClipboardCheck}
      title="Complete the plan"
      subtitle="This is its last visit"
      isChecked={value}
      onChange={onChange}
    />
  );
}

function BookNextVisitField({ form: { control }, checkOut }: CheckOutFieldProps): ReactNode {
  const today = useCurrentDate();
  const { formatCount, formatShortDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'isBookingNextVisit' }).field;
  const recallDate = useWatch({ control, name: 'recallDate' });

  function formatSubtitle(): string {
    const { planVisit, nextAppointment } = checkOut;
    if (planVisit && planVisit.toBookCount > 0)
      return `${formatCount(planVisit.toBookCount, 'plan visit')} still to book`;
    if (nextAppointment)
      return `Already has one on ${formatShortDate(getDatePart(nextAppointment.start), today)}`;
    const { date } = buildNextVisitPrefill(checkOut, recallDate, today);
    return `Free times from ${formatShortDate(date, today)}`;
  }

  return (
    <NextStepRow
      icon={CalendarPlus}
      title="Book the next visit"
      subtitle={formatSubtitle()}
      isChecked={value}
      onChange={onChange}
    />
  );
}
