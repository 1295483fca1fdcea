import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRecords } from '../../data/hooks';
import { getLastVisit, getNextFollowUpDate } from '../../data/queries/deskFileQueries';
import { getDeskFileBalance } from '../../data/queries/quoteQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { isGreaterAmount, subtractMoney, ZERO_MONEY } from '../../domain/money';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { Figure } from '../../ui/Figure';
import { useFormatters } from '../../ui/FormattersContext';
import { NotesRow } from '../../ui/NotesRow';
import { RowGroup } from '../../ui/RowGroup';
import { SPACING } from '../../ui/theme/metrics';
import { TileRow } from '../../ui/TileRow';
import { ValueRow } from '../../ui/ValueRow';

export function DeskFileSummary({ deskFile }: { deskFile: DeskFile }): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const { formatMoney, formatRelativeDate, formatRelativeDateTime } = useFormatters();
  const lastVisit = getLastVisit(records, deskFile.id);
  const followUpDate = getNextFollowUpDate(records, deskFile);
  const balance = getDeskFileBalance(records, deskFile.id);
  const isOverdue = followUpDate !== null && followUpDate < today;

  return (
    <RowGroup>
      <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
        <TileRow>
          <Figure
            label="Last visit"
            value={lastVisit ? formatRelativeDateTime(lastVisit, today) : 'None'}
          />
          <Figure
            label={isOverdue ? 'Follow-up overdue' : 'Next follow-up'}
            value={followUpDate ? formatRelativeDate(followUpDate, today) : 'None'}
            tone={isOverdue ? 'red' : undefined}
          />
          {isGreaterAmount(balance, ZERO_MONEY) && (
            <Figure label="Left on quotes" value={formatMoney(balance)} />
          )}
          {isGreaterAmount(ZERO_MONEY, balance) && (
            <Figure label="Overpaid" value={formatMoney(subtractMoney(ZERO_MONEY, balance))} />
          )}
        </TileRow>
      </View>
      {deskFile.phone !== null && <ValueRow label="Phone">{deskFile.phone}</ValueRow>}
      {deskFile.email !== null && <ValueRow label="Email">{deskFile.email}</ValueRow>}
      {deskFile.notes !== '' && <NotesRow label="Notes" notes={deskFile.notes} />}
    </RowGroup>
  );
}
