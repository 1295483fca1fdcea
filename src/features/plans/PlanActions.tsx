import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useDatabase } from '../../data/hooks';
import { listRemainingVisits } from '../../data/queries/planBookingQueries';
import { calculateTotal } from '../../domain/money';
import { buildFlatFeeLines } from '../../domain/plans/planQuote';
import type { PlanLine } from '../../domain/schemas/lineItem';
import type { CarePlan } from '../../domain/schemas/plan';
import type { StackNavigation } from '../../navigation/routes';
import { ActionTile } from '../../ui/ActionTile';
import { TileRow } from '../../ui/TileRow';

import { QuoteTotalSheet } from './QuoteTotalSheet';
import { usePlanQuoteCreation } from './usePlanQuoteCreation';

interface PlanActionsProps {
  plan: CarePlan;
  lines: readonly PlanLine[];
}

export function PlanActions({ plan, lines }: PlanActionsProps): ReactNode {
  const database = useDatabase();
  const { navigate } = useNavigation<StackNavigation>();
  const createQuote = usePlanQuoteCreation(plan);
  const [isChoosingTotal, setIsChoosingTotal] = useState(false);

  function addVisit(): void {
    const [nextVisit] = listRemainingVisits(database.getRecords(), plan);
    navigate('AppointmentEditor', {
      planId: plan.id,
      serviceId: nextVisit?.serviceId ?? undefined,
    });
  }

  async function startQuote(): Promise<void> {
    if (lines.length === 0) await createQuote(buildFlatFeeLines(plan, lines));
    else if (calculateTotal(lines) === plan.estimatedFee) await createQuote(lines);
    else setIsChoosingTotal(true);
  }

  return (
    <TileRow>
      <ActionTile icon={Plus} label="Add visit" onPress={addVisit} />
      <ActionTile icon={FileText} label="Create quote" onPress={startQuote} />
      {isChoosingTotal && (
        <QuoteTotalSheet
          plan={plan}
          lines={lines}
          onSelectLines={createQuote}
          onClose={() => setIsChoosingTotal(false)}
        />
      )}
    </TileRow>
  );
}
