import { useCallback, type ReactNode } from 'react';

import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { DocumentActions } from '../../components/billing/DocumentActions';
import { PaymentRow } from '../../components/billing/PaymentRow';
import { useRecords } from '../../data/hooks';
import { getDaySheet } from '../../data/queries/documentQueries';
import { buildDaySheetDocument } from '../../domain/documents/daySheetDocument';
import type { ScreenProps } from '../../navigation/routes';
import { RowSection } from '../../ui/RowSection';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Toolbar } from '../../ui/screen/Toolbar';

import { DayNavigationBar } from './DayNavigationBar';
import { TakingsCard } from './TakingsCard';

export function DaySheetScreen({
  route,
  navigation: { navigate, setParams },
}: ScreenProps<'DaySheet'>): ReactNode {
  const daySheet = getDaySheet(useRecords(), route.params.date);
  const openAppointment = useCallback(
    (appointmentId: string) => navigate('AppointmentDetail', { appointmentId }),
    [navigate],
  );
  const openPayment = useCallback(
    (paymentId: string) => navigate('PaymentEditor', { paymentId }),
    [navigate],
  );

  return (
    <Screen>
      <StackHeader title="Day sheet" />
      <Toolbar>
        <DayNavigationBar date={daySheet.date} onChange={(date) => setParams({ date })} />
      </Toolbar>
      <ScrollContent>
        <TakingsCard label="Collected" payments={daySheet.payments} />
        <DocumentActions buildDocument={(context) => buildDaySheetDocument(daySheet, context)} />
        <RowSection title="Visits" emptyMessage="No visits on this day">
          {daySheet.appointments.map((appointment) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              onPress={openAppointment}
            />
          ))}
        </RowSection>
        <RowSection title="Payments" emptyMessage="No payments on this day">
          {daySheet.payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} onPress={openPayment} />
          ))}
        </RowSection>
      </ScrollContent>
    </Screen>
  );
}
