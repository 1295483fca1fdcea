import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { unique } from 'remeda';

import { checkOutAppointment, undoCheckOut } from '../../data/commands/checkOutCommands';
import { useDatabase, useHasLoaded, useRecords } from '../../data/hooks';
import { getCheckOut } from '../../data/queries/checkOutQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useRecordId } from '../../device/useRecordId';
import type { AppointmentPrefill } from '../../domain/appointments/AppointmentPrefill';
import {
  getCheckOutDefaults,
  buildNextVisitPrefill,
  type CheckOut,
  type PlanVisit,
} from '../../domain/appointments/checkOut';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { getDatePart } from '../../domain/localDate';
import { createCheckOutFormSchema, type CheckOutFields } from '../../domain/schemas/checkOutForm';
import { joinDetails } from '../../domain/text';
import { FormSheet } from '../../ui/form/FormSheet';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormatters } from '../../ui/FormattersContext';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useRunCommand } from '../../ui/useRunCommand';

import { NextStepFields } from './NextStepFields';
import { PaymentFields } from './PaymentFields';
import { RecordedPaymentsNotice } from './RecordedPaymentsNotice';

interface CheckOutCallbacks {
  /** Called after the commit, and before `onClose`. */
  onBookNextVisit: (prefill: AppointmentPrefill) => void;
  /** Called after `onBookNextVisit`, so that Back from the receipt shows the editor. */
  onOpenReceipt: (paymentId: string) => void;
  onClose: () => void;
}

/** Completes a Checked In appointment. Keep it mounted until `onClose`. */
export function CheckOutSheet({
  appointmentId,
  ...callbacks
}: CheckOutCallbacks & { appointmentId: string }): ReactNode {
  const records = useRecords();
  const checkOut = useMemo(() => {
    const appointment = records.appointments.get(appointmentId);
    return appointment && getCheckOut(records, appointment);
  }, [records, appointmentId]);

  return checkOut && <CheckOutForm checkOut={checkOut} {...callbacks} />;
}

function formatPlanVisit({ plan, visitNumber }: PlanVisit): string {
  const visitCount = Math.max(visitNumber, plan.plannedVisits);
  return `visit ${visitNumber} of ${visitCount} in ${plan.title}`;
}

function CheckOutForm({
  checkOut,
  onBookNextVisit,
  onOpenReceipt,
  onClose,
}: CheckOutCallbacks & { checkOut: CheckOut }): ReactNode {
  const { appointment, deskFile, planVisit } = checkOut;
  const visitDate = getDatePart(appointment.start);
  const database = useDatabase();
  const today = useCurrentDate();
  const paymentId = useRecordId();
  const showToast = useShowToast();
  const runCommand = useRunCommand();
  const { locale, formatMoney, formatRelativeDate } = useFormatters();
  const hasLoadedHistory = useHasLoaded('history');

  const defaultValues = getCheckOutDefaults(checkOut);
  const form = useAppForm(createCheckOutFormSchema(locale.decimalSeparator), defaultValues);
  // The defaults depend on the plan and the quotes, which can load after the sheet has opened.
  const applyDefaults = useEffectEvent(() => form.reset(defaultValues, { keepDirtyValues: true }));
  useEffect(() => applyDefaults(), [hasLoadedHistory]);

  async function completeVisit(fields: CheckOutFields): Promise<void> {
    const request = { checkOut, paymentId, fields };
    await checkOutAppointment(database, request);
    showToast({
      message: joinDetails(
        fields.isCompletingPlan ? 'Visit and plan completed' : 'Visit completed',
        fields.amount && `${formatMoney(fields.amount)} recorded`,
      ),
      action: {
        label: 'Undo',
        onPress: () =>
          runCommand(() => undoCheckOut(database, request), { message: 'Check-out undone' }),
      },
    });
    if (fields.isBookingNextVisit)
      onBookNextVisit(buildNextVisitPrefill(checkOut, fields.recallDate, today));
    if (fields.isOpeningReceipt && fields.amount !== null) onOpenReceipt(paymentId);
  }

  return (
    <FormSheet
      form={form}
      title={deskFile ? `Check out ${getDeskFileTitle(deskFile)}` : 'Check out'}
      subtitle={joinDetails(
        visitDate !== today && formatRelativeDate(visitDate, today),
        appointment.title,
        planVisit && formatPlanVisit(planVisit),
      )}
      saveLabel="Complete visit"
      saveIcon={Check}
      onSave={completeVisit}
      onClose={onClose}
    >
      {deskFile &&
        unique([visitDate, today]).map((date) => (
          <RecordedPaymentsNotice
            key={date}
            deskFileId={deskFile.id}
            date={date}
            excludedPaymentId={paymentId}
          />
        ))}
      {hasLoadedHistory ? (
        <PaymentFields form={form} checkOut={checkOut} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
      <NextStepFields form={form} checkOut={checkOut} />
    </FormSheet>
  );
}
