import { useCallback, type ReactElement, type ReactNode } from 'react';

import { DayNavigationBar } from './DayNavigationBar';
import { TakingsCard } from './TakingsCard';
import { AppointmentRow } from '../../components/AppointmentRow';
import { DocumentTiles } from '../../components/DocumentTiles';
import { PaymentRow } from '../../components/PaymentRow';
import { useRecords } from '../../data/hooks';
import { getDaySheet } from '../../data/queries/documentQueries';
import { buildDaySheetDocument } from '../../domain/documents/daySheetDocument';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Toolbar } from '../../ui/screen/Toolbar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TileRow } from '../../ui/TileRow';

interface DaySectionProps {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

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
        <TileRow>
          <DocumentTiles buildDocument={(context) => buildDaySheetDocument(daySheet, context)} />
        </TileRow>
        <DaySection title="Visits" emptyMessage="No visits on this day">
          {daySheet.appointments.map((appointment) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              onPress={openAppointment}
            />
          ))}
        </DaySection>
        <DaySection title="Payments" emptyMessage="No payments on this day">
          {daySheet.payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} onPress={openPayment} />
          ))}
        </DaySection>
      </ScrollContent>
    </Screen>
  );
}

function DaySection({ title, emptyMessage, children: rows }: DaySectionProps): ReactNode {
  const { formatNumber } = useFormatters();
  if (rows.length > 0) {
    return (
      <Section title={title} detail={formatNumber(rows.length)}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    );
  }
  return (
    <Section title={title}>
      <Card>
        <Text variant="secondary" color="textMuted">
          {emptyMessage}
        </Text>
      </Card>
    </Section>
  );
}
