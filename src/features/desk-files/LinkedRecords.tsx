import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { PaymentRow } from '../../components/billing/PaymentRow';
import { QuoteRow } from '../../components/billing/QuoteRow';
import { FollowUpRow } from '../../components/FollowUpRow';
import { PlanCard } from '../../components/PlanCard';
import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { StackNavigation } from '../../navigation/routes';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';

import { AddRecordSection } from './AddRecordSection';
import { LinkedSection } from './LinkedSection';

interface LinkedRecordsProps {
  deskFileId: string;
  links: DeskFileLinks;
}

export function LinkedRecords({ deskFileId, links }: LinkedRecordsProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const { openAppointment, openFollowUp, openPlan, openQuote } = useRecordNavigation();

  return (
    <>
      <LinkedSection
        tableName="appointments"
        deskFileId={deskFileId}
        items={links.appointments}
        renderItem={(appointment) => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            isDateVisible
            isDeskFileHidden
            onPress={openAppointment}
          />
        )}
      />
      <LinkedSection
        tableName="plans"
        deskFileId={deskFileId}
        items={links.plans}
        renderItem={(plan) => (
          <PlanCard key={plan.id} plan={plan} isDeskFileHidden onPress={openPlan} />
        )}
      />
      <LinkedSection
        tableName="quotes"
        deskFileId={deskFileId}
        items={links.quotes}
        renderItem={(quote) => (
          <QuoteRow key={quote.id} quote={quote} isDeskFileHidden onPress={openQuote} />
        )}
      />
      <LinkedSection
        tableName="payments"
        deskFileId={deskFileId}
        items={links.payments}
        renderItem={(payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            isDeskFileHidden
            onPress={(paymentId) => navigate('PaymentEditor', { paymentId })}
          />
        )}
      />
      <LinkedSection
        tableName="followUps"
        deskFileId={deskFileId}
        items={links.followUps}
        renderItem={(followUp) => (
          <FollowUpRow
            key={followUp.id}
            followUp={followUp}
            isDeskFileHidden
            onPress={openFollowUp}
          />
        )}
      />
      <AddRecordSection deskFileId={deskFileId} links={links} />
    </>
  );
}
