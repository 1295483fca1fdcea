import { useState, type ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import type { FreeTimeCriteria } from '../../domain/availability/findFreeTimes';
import { createTimeRange, type TimeSlot } from '../../domain/availability/timeSlot';
import { formatDuration } from '../../domain/format/timeFormatters';
import type { LocalDateTime } from '../../domain/localDate';
import { joinDetails } from '../../domain/text';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/sheet/Sheet';
import { ValueRow } from '../../ui/ValueRow';

import { BookingWarning } from './BookingWarning';
import { ChairChoiceRow } from './ChairChoiceRow';
import { DateAndTimeButtons } from './DateAndTimeButtons';

interface CustomTimeSheetProps {
  criteria: FreeTimeCriteria;
  initialStart: LocalDateTime;
  onSelect: (slot: TimeSlot) => void;
  onClose: () => void;
}

/** Accepts any start, and warns if it is not free. */
export function CustomTimeSheet({
  criteria,
  initialStart,
  onSelect,
  onClose,
}: CustomTimeSheetProps): ReactNode {
  const chairs = listChairs(useRecords());
  const { formatTimeRange } = useFormatters();
  const [start, setStart] = useState(initialStart);
  const [chairId, setChairId] = useState(criteria.chairId ?? criteria.preferredChairId ?? null);
  const slot = { ...createTimeRange(start, criteria.durationMinutes), chairId };

  return (
    <Sheet
      title="Choose another time"
      subtitle={joinDetails(
        formatTimeRange(start, slot.end),
        formatDuration(criteria.durationMinutes),
      )}
      onClose={onClose}
      footer={<Button label="Use this time" onPress={() => onSelect(slot)} />}
    >
      <RowGroup>
        <ValueRow label="Starts">
          <DateAndTimeButtons labelPrefix="Start" value={start} onChange={setStart} />
        </ValueRow>
        {chairs.length > 1 && (
          <ChairChoiceRow chairs={chairs} chairId={chairId} onChange={setChairId} />
        )}
      </RowGroup>
      <BookingWarning booking={{ ...criteria, ...slot }} />
    </Sheet>
  );
}
