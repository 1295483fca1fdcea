import type { ReactNode } from 'react';

import { bookPlanVisits, undoPlanBooking } from '../../data/commands/planBookingCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { getDeskFileLabel } from '../../domain/deskFileLabels';
import type { CarePlan } from '../../domain/schemas/plan';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { FormScreen } from '../../ui/form/FormScreen';
import { useFormatters } from '../../ui/FormattersContext';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useRunCommand } from '../../ui/useRunCommand';

import { BookingIntervalField } from './BookingIntervalField';
import { usePlanBookingForm } from './usePlanBookingForm';
import { VisitProposalList } from './VisitProposalList';

export function PlanBookingScreen({ route }: ScreenProps<'PlanBooking'>): ReactNode {
  const plan = useRecord('plans', route.params.planId);
  return plan ? <PlanBookingForm plan={plan} /> : <DeletedRecordScreen recordKind="plan" />;
}

function PlanBookingForm({ plan }: { plan: CarePlan }): ReactNode {
  const database = useDatabase();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const { formatCount } = useFormatters();
  const deskFile = useRecord('deskFiles', plan.deskFileId);
  const { form, proposals, updateDraft } = usePlanBookingForm(plan);
  const bookableProposals = proposals.filter(({ slot }) => slot !== null);
  const unbookableCount = proposals.filter(({ isIncluded, slot }) => isIncluded && !slot).length;
  const countText = formatCount(bookableProposals.length, 'visit');

  async function bookVisits(): Promise<void> {
    await bookPlanVisits(database, plan.id, bookableProposals);
    const undoBooking = (): Promise<void> => undoPlanBooking(database, plan, bookableProposals);
    showToast({
      message: `${countText} booked`,
      action: { label: 'Undo', onPress: () => runCommand(undoBooking) },
    });
  }

  return (
    <FormScreen
      form={form}
      header="Book visits"
      saveLabel={`Book ${countText}`}
      isSaveDisabled={bookableProposals.length === 0}
      onSave={bookVisits}
    >
      <DetailHeading title={plan.title} subtitle={getDeskFileLabel(deskFile)} />
      <BookingIntervalField form={form} />
      {unbookableCount > 0 && (
        <Banner
          kind="warning"
          message={`No free time within a year for ${formatCount(unbookableCount, 'visit')}. Shorten the visit, tap it to set a time yourself, or change the opening hours in Settings.`}
        />
      )}
      <VisitProposalList plan={plan} proposals={proposals} onChange={updateDraft} />
      {plan.status === 'Draft' && (
        <Banner kind="info" message="Booking makes this Draft plan Active." />
      )}
    </FormScreen>
  );
}
