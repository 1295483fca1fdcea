import { useState, type ReactNode } from 'react';

import { FreeTimeSheet } from '../../components/availability/FreeTimeSheet';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import type { TimeSlot } from '../../domain/availability/timeSlot';
import type { VisitProposal } from '../../domain/plans/proposeVisitTimes';
import type { CarePlan } from '../../domain/schemas/plan';
import type { VisitDraft } from '../../domain/schemas/planBookingForm';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

import { VisitDetailsSheet } from './VisitDetailsSheet';
import { VisitProposalRow } from './VisitProposalRow';

interface VisitProposalListProps {
  plan: CarePlan;
  proposals: readonly VisitProposal[];
  onChange: (index: number, changes: Partial<VisitDraft>) => void;
}

/** Excludes the later visits without a chosen time, which move with the visit at `index`. */
function listBlockedTimes(proposals: readonly VisitProposal[], index: number): TimeSlot[] {
  return proposals
    .filter(
      ({ chosenSlot }, otherIndex) => otherIndex < index || (otherIndex > index && chosenSlot),
    )
    .flatMap(({ slot }) => slot ?? []);
}

export function VisitProposalList({
  plan,
  proposals,
  onChange,
}: VisitProposalListProps): ReactNode {
  const firstVisitNumber = plan.plannedVisits - proposals.length + 1;
  return (
    <Section title="Proposed times">
      <RowGroup>
        {proposals.map((proposal, index) => (
          <AdjustableProposal
            key={proposal.id}
            proposal={proposal}
            visitNumber={firstVisitNumber + index}
            deskFileId={plan.deskFileId}
            blockedTimes={listBlockedTimes(proposals, index)}
            onChange={(changes) => onChange(index, changes)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
        {proposals.length > 1
          ? 'Tap a time to change it. The later visits move with it.'
          : 'Tap the time to change it.'}
      </Text>
    </Section>
  );
}

interface AdjustableProposalProps {
  proposal: VisitProposal;
  visitNumber: number;
  deskFileId: string | null;
  blockedTimes: readonly TimeSlot[];
  onChange: (changes: Partial<VisitDraft>) => void;
}

function AdjustableProposal({
  proposal,
  visitNumber,
  deskFileId,
  blockedTimes,
  onChange,
}: AdjustableProposalProps): ReactNode {
  const { durationMinutes, isIncluded, slot } = proposal;
  const now = useCurrentTime();
  const [openSheet, setOpenSheet] = useState<'time' | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function chooseSlot(chosenSlot: TimeSlot): void {
    onChange({ chosenSlot, isIncluded: true });
    closeSheet();
  }

  return (
    <>
      <VisitProposalRow
        proposal={proposal}
        visitNumber={visitNumber}
        onToggle={() => onChange({ isIncluded: !isIncluded })}
        onChangeTime={() => setOpenSheet('time')}
        onEdit={() => setOpenSheet('details')}
      />
      {openSheet === 'time' && (
        <FreeTimeSheet
          title={`Time of visit ${visitNumber}`}
          criteria={{ durationMinutes, deskFileId, blockedTimes, preferredChairId: slot?.chairId }}
          currentStart={slot?.start ?? now}
          onSelect={chooseSlot}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'details' && (
        <VisitDetailsSheet
          visitNumber={visitNumber}
          details={proposal}
          onSave={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
