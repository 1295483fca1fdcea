import type { ReactNode } from 'react';

import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { QuoteRow } from '../../components/billing/QuoteRow';
import { DeskFileContactRow } from '../../components/desk-files/DeskFileContactRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useRecord } from '../../data/hooks';
import type { SearchMatch } from '../../data/queries/searchRecords';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { CarePlan } from '../../domain/schemas/plan';
import { joinDetails } from '../../domain/text';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';

export function SearchMatchRow({ match }: { match: SearchMatch }): ReactNode {
  const { openAppointment, openDeskFile, openPlan, openQuote } = useRecordNavigation();
  switch (match.tableName) {
    case 'deskFiles':
      return <DeskFileContactRow deskFile={match.record} hasCallButton onPress={openDeskFile} />;
    case 'appointments':
      return <AppointmentRow appointment={match.record} isDateVisible onPress={openAppointment} />;
    case 'plans':
      return <PlanRow plan={match.record} onPress={openPlan} />;
    case 'quotes':
      return <QuoteRow quote={match.record} onPress={openQuote} />;
  }
}

function PlanRow({
  plan,
  onPress,
}: {
  plan: CarePlan;
  onPress: (planId: string) => void;
}): ReactNode {
  const { formatCount } = useFormatters();
  const deskFile = useRecord('deskFiles', plan.deskFileId);
  return (
    <ListRow
      title={plan.title}
      subtitle={joinDetails(getDeskFileTitle(deskFile), formatCount(plan.plannedVisits, 'visit'))}
      isSample={plan.isSample}
      summary={<StatusBadge status={plan.status} />}
      onPress={() => onPress(plan.id)}
    />
  );
}
