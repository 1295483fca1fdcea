import type { ReactNode } from 'react';

import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { QuoteRow } from '../../components/billing/QuoteRow';
import { DeskFileSection } from '../../components/desk-files/DeskFileSection';
import { useRecords } from '../../data/hooks';
import { listPlanLines } from '../../data/queries/lineItemQueries';
import { getPlanProgress, listPlanAppointments } from '../../data/queries/planQueries';
import { listPlanQuotes } from '../../data/queries/planQuoteQueries';
import { findRecord } from '../../data/records/Records';
import { getDeskFileLabel } from '../../domain/deskFileLabels';
import type { ScreenProps } from '../../navigation/routes';
import { RowSection } from '../../ui/RowSection';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

import { DeletePlanButton } from './DeletePlanButton';
import { PlanActions } from './PlanActions';
import { PlanFeeSection } from './PlanFeeSection';
import { PlanStatusPicker } from './PlanStatusPicker';
import { PlanSummaryCard } from './PlanSummaryCard';

export function PlanDetailScreen({
  route,
  navigation: { navigate },
}: ScreenProps<'PlanDetail'>): ReactNode {
  const { planId } = route.params;
  const records = useRecords();
  const plan = records.plans.get(planId);
  if (!plan) return <DeletedRecordScreen recordKind="plan" />;

  const deskFile = findRecord(records, 'deskFiles', plan.deskFileId);
  const lines = listPlanLines(records, planId);
  const appointments = listPlanAppointments(records, planId);

  return (
    <Screen>
      <StackHeader
        title="Plan"
        trailing={<HeaderButton label="Edit" onPress={() => navigate('PlanEditor', { planId })} />}
      />
      <ScrollContent>
        <DetailHeading
          title={plan.title}
          subtitle={getDeskFileLabel(deskFile)}
          isSample={plan.isSample}
          trailing={<PlanStatusPicker plan={plan} />}
        />
        <PlanSummaryCard
          plan={plan}
          progress={getPlanProgress(records, plan)}
          onBookVisits={() => navigate('PlanBooking', { planId })}
        />
        <PlanActions plan={plan} lines={lines} />
        <RowSection title="Quotes">
          {listPlanQuotes(records, plan).map((quote) => (
            <QuoteRow
              key={quote.id}
              quote={quote}
              isDeskFileHidden
              onPress={(quoteId) => navigate('QuoteDetail', { quoteId })}
            />
          ))}
        </RowSection>
        <RowSection title="Visits" emptyMessage="No visits booked for this plan">
          {appointments.map((appointment) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              isDateVisible
              isDeskFileHidden={appointment.deskFileId === plan.deskFileId}
              onPress={(appointmentId) => navigate('AppointmentDetail', { appointmentId })}
            />
          ))}
        </RowSection>
        <PlanFeeSection plan={plan} lines={lines} />
        {deskFile && (
          <DeskFileSection
            deskFile={deskFile}
            onPress={(deskFileId) => navigate('DeskFileDetail', { deskFileId })}
          />
        )}
        <DeletePlanButton plan={plan} appointmentCount={appointments.length} />
      </ScrollContent>
    </Screen>
  );
}
