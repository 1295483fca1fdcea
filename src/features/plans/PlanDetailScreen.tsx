import { useMemo, type ReactNode } from 'react';

import { DeletePlanButton } from './DeletePlanButton';
import { PlanActions } from './PlanActions';
import { PlanFeeSection } from './PlanFeeSection';
import { PlanSummaryCard } from './PlanSummaryCard';
import { PlanVisitsSection } from './PlanVisitsSection';
import { DeskFileContactRow } from '../../components/DeskFileContactRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useRecords } from '../../data/hooks';
import { listPlanLines } from '../../data/queries/lineItemQueries';
import { getPlanProgress, listPlanAppointments } from '../../data/queries/planQueries';
import { findRecord } from '../../data/records/Records';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { ScreenProps } from '../../navigation/routes';
import { NotesRow } from '../../ui/NotesRow';
import { RowGroup } from '../../ui/RowGroup';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

export function PlanDetailScreen({ route, navigation }: ScreenProps<'PlanDetail'>): ReactNode {
  const { planId } = route.params;
  const records = useRecords();
  const plan = records.plans.get(planId);
  const lines = useMemo(() => listPlanLines(records, planId), [records, planId]);
  const appointments = useMemo(() => listPlanAppointments(records, planId), [records, planId]);
  if (!plan) return <DeletedRecordScreen recordKind="plan" />;
  const deskFile = findRecord(records, 'deskFiles', plan.deskFileId);

  return (
    <Screen>
      <StackHeader
        title="Plan"
        trailing={
          <HeaderButton
            label="Edit"
            onPress={() => navigation.navigate('PlanEditor', { planId })}
          />
        }
      />
      <ScrollContent>
        <DetailHeading
          title={plan.title}
          subtitle={getDeskFileTitle(deskFile)}
          isSample={plan.isSample}
          trailing={<StatusBadge status={plan.status} />}
        />
        <PlanSummaryCard
          plan={plan}
          progress={getPlanProgress(records, plan)}
          onBookVisits={() => navigation.navigate('PlanBooking', { planId })}
        />
        <PlanActions plan={plan} lines={lines} />
        {(deskFile || plan.notes !== '') && (
          <RowGroup>
            {deskFile && (
              <DeskFileContactRow
                deskFile={deskFile}
                hasCallButton
                onPress={(deskFileId) => navigation.navigate('DeskFileDetail', { deskFileId })}
              />
            )}
            {plan.notes !== '' && <NotesRow label="Notes" notes={plan.notes} />}
          </RowGroup>
        )}
        <PlanVisitsSection
          deskFileId={plan.deskFileId}
          appointments={appointments}
          onOpenAppointment={(appointmentId) =>
            navigation.navigate('AppointmentDetail', { appointmentId })
          }
        />
        <PlanFeeSection plan={plan} lines={lines} />
        <DeletePlanButton plan={plan} appointmentCount={appointments.length} />
      </ScrollContent>
    </Screen>
  );
}
