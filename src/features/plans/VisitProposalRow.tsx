import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { formatVisitTime } from '../../domain/appointments/visitTimeLabels';
import { getChairLabel } from '../../domain/availability/chairs';
import { formatDuration } from '../../domain/format/timeFormatters';
import type { VisitProposal } from '../../domain/plans/proposeVisitTimes';
import { joinDetails } from '../../domain/text';
import { Checkbox } from '../../ui/Checkbox';
import { useFormatters } from '../../ui/FormattersContext';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface VisitProposalRowProps {
  proposal: VisitProposal;
  visitNumber: number;
  onToggle: () => void;
  onChangeTime: () => void;
  onEdit: () => void;
}

export function VisitProposalRow({
  proposal,
  visitNumber,
  onToggle,
  onChangeTime,
  onEdit,
}: VisitProposalRowProps): ReactNode {
  const { title, durationMinutes, isIncluded, slot } = proposal;
  const today = useCurrentDate();
  const chairs = listChairs(useRecords());
  const formatters = useFormatters();

  const missingTimeText = isIncluded ? 'No free time' : 'Book later';
  const timeText = slot ? formatVisitTime(slot.start, today, formatters) : missingTimeText;
  const detailText = joinDetails(
    title,
    formatDuration(durationMinutes),
    slot && getChairLabel(chairs, slot.chairId),
  );

  return (
    <ListRow
      title={
        slot ? (
          timeText
        ) : (
          <Text weight="semibold" tone={isIncluded ? 'amber' : 'gray'}>
            {timeText}
          </Text>
        )
      }
      subtitle={detailText}
      accessibilityLabel={`Visit ${visitNumber}: ${joinDetails(timeText, detailText)}`}
      leadingControl={
        <Checkbox label={`Book visit ${visitNumber}`} isChecked={isIncluded} onPress={onToggle} />
      }
      trailingControls={
        <IconButton
          icon={Pencil}
          iconSize={18}
          accessibilityLabel={`Edit visit ${visitNumber}`}
          onPress={onEdit}
        />
      }
      onPress={onChangeTime}
    />
  );
}
