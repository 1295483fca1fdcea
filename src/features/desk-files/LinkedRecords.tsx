import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkedSection, takePreviewRows } from './LinkedSection';
import { AppointmentRow } from '../../components/AppointmentRow';
import { FollowUpRow } from '../../components/FollowUpRow';
import { PaymentRow } from '../../components/PaymentRow';
import { PlanCard } from '../../components/PlanCard';
import { QuoteRow } from '../../components/QuoteRow';
import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { StackNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/RowGroup';

interface LinkedRecordsProps {
  deskFileId: string;
  links: DeskFileLinks;
}

export function LinkedRecords({ deskFileId, links }: LinkedRecordsProps): ReactNode {
  const { push } = useNavigation<StackNavigation>();
  const { appointments, plans, quotes, payments, followUps } = links;

  return (
    <>
      <LinkedSection
        title="Appointments"
        recordKind="appointment"
        recordCount={appointments.length}
        onAdd={() => push('AppointmentEditor', { deskFileId })}
        onSeeAll={() => push('AppointmentList', { deskFileId })}
      >
        <RowGroup>
          {takePreviewRows(appointments).map((appointment) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              isDateVisible
              isDeskFileHidden
              onPress={(appointmentId) => push('AppointmentDetail', { appointmentId })}
            />
          ))}
        </RowGroup>
      </LinkedSection>
      <LinkedSection
        title="Plans"
        recordKind="plan"
        recordCount={plans.length}
        onAdd={() => push('PlanEditor', { deskFileId })}
      >
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            onPress={(planId) => push('PlanDetail', { planId })}
          />
        ))}
      </LinkedSection>
      <LinkedSection
        title="Quotes"
        recordKind="quote"
        recordCount={quotes.length}
        onAdd={() => push('QuoteEditor', { deskFileId })}
        onSeeAll={() => push('Quotes', { deskFileId })}
      >
        <RowGroup>
          {takePreviewRows(quotes).map((quote) => (
            <QuoteRow
              key={quote.id}
              quote={quote}
              isDeskFileHidden
              onPress={(quoteId) => push('QuoteDetail', { quoteId })}
            />
          ))}
        </RowGroup>
      </LinkedSection>
      <LinkedSection
        title="Payments"
        recordKind="payment"
        recordCount={payments.length}
        onAdd={() => push('PaymentEditor', { deskFileId })}
        onSeeAll={() => push('Payments', { deskFileId })}
      >
        <RowGroup>
          {takePreviewRows(payments).map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              isDeskFileHidden
              onPress={(paymentId) => push('PaymentEditor', { paymentId })}
            />
          ))}
        </RowGroup>
      </LinkedSection>
      <LinkedSection
        title="Follow-ups"
        recordKind="follow-up"
        recordCount={followUps.length}
        onAdd={() => push('FollowUpEditor', { deskFileId })}
        onSeeAll={() => push('FollowUps', { deskFileId })}
      >
        <RowGroup>
          {takePreviewRows(followUps).map((followUp) => (
            <FollowUpRow
              key={followUp.id}
              followUp={followUp}
              isDeskFileHidden
              onPress={(followUpId) => push('FollowUpEditor', { followUpId })}
            />
          ))}
        </RowGroup>
      </LinkedSection>
    </>
  );
}
