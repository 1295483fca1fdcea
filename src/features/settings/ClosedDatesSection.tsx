import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { addClosedDates, removeClosedDates } from '../../data/commands/openingHoursCommands';
import { useDatabase, useSettings } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import {
  countRangeDays,
  mergeDatesIntoRanges,
  type DateRange,
} from '../../domain/availability/dateRanges';
import { useFormatters } from '../../ui/FormattersContext';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { TextButton } from '../../ui/TextButton';
import { useRunCommand } from '../../ui/useRunCommand';

import { ClosedDatesSheet } from './ClosedDatesSheet';

export function ClosedDatesSection(): ReactNode {
  const { closedDates } = useSettings();
  const today = useCurrentDate();
  const [isAdding, setIsAdding] = useState(false);
  const upcomingRanges = mergeDatesIntoRanges(closedDates.filter((date) => date >= today));
  const openSheet = (): void => setIsAdding(true);

  return (
    <Section
      title="Closed dates"
      trailing={
        <TextButton label="Add" accessibilityLabel="Add closed dates" onPress={openSheet} />
      }
    >
      <RowGroup isAnimated>
        {upcomingRanges.map((range) => (
          <ClosedRangeRow key={range.startDate} range={range} />
        ))}
        {upcomingRanges.length === 0 && (
          <ListRow
            title="None coming up"
            subtitle="Add holidays and vacations"
            leading={<IconTile icon={CalendarOff} />}
            onPress={openSheet}
          />
        )}
      </RowGroup>
      {isAdding && <ClosedDatesSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

function ClosedRangeRow({ range }: { range: DateRange }): ReactNode {
  const database = useDatabase();
  const runCommand = useRunCommand();
  const today = useCurrentDate();
  const { formatCount, formatWeekdayDate } = useFormatters();
  const dayCount = countRangeDays(range);
  const startText = formatWeekdayDate(range.startDate, today);
  const title =
    dayCount === 1 ? startText : `${startText} – ${formatWeekdayDate(range.endDate, today)}`;

  const reopenDates = (): Promise<boolean> =>
    runCommand(() => removeClosedDates(database, range), {
      message: `Reopened ${title}`,
      undoCommand: () => addClosedDates(database, range),
    });

  return (
    <ListRow
      title={title}
      subtitle={formatCount(dayCount, 'day')}
      leading={<IconTile icon={CalendarOff} />}
      trailingControls={
        <IconButton
          icon={X}
          variant="muted"
          accessibilityLabel={`Reopen ${title}`}
          onPress={reopenDates}
        />
      }
    />
  );
}
