import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../data/hooks';
import type { DayHours } from '../../domain/schemas/settings';
import { useFormatters } from '../../ui/FormattersContext';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

import { DayHoursSheet } from './DayHoursSheet';
import { listWeekdays, type Weekday } from './weekdays';

export function OpeningHoursSection(): ReactNode {
  const { openingHours } = useSettings();
  const { locale } = useFormatters();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);

  return (
    <Section title="Opening hours">
      <RowGroup>
        {listWeekdays(openingHours, locale.firstWeekdayIndex).map((weekday) => (
          <ListRow
            key={weekday.name}
            title={weekday.name}
            summary={<HoursSummary hours={weekday.hours} />}
            trailing={<Icon icon={ChevronRight} size={18} />}
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </RowGroup>
      {editedWeekday && (
        <DayHoursSheet weekday={editedWeekday} onClose={() => setEditedWeekday(null)} />
      )}
    </Section>
  );
}

function HoursSummary({ hours }: { hours: DayHours }): ReactNode {
  const { formatTime } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { isOpen, opensAt, closesAt, hasBreak, breakStart, breakEnd } = hours;

  return (
    <View style={{ alignItems: isNarrow ? 'flex-start' : 'flex-end' }}>
      <Text variant="secondary" weight="medium" color={isOpen ? 'text' : 'textMuted'} isTabular>
        {isOpen ? `${formatTime(opensAt)} – ${formatTime(closesAt)}` : 'Closed'}
      </Text>
      {isOpen && hasBreak && (
        <Text variant="caption" weight="regular" color="textMuted">
          {`Break ${formatTime(breakStart)} – ${formatTime(breakEnd)}`}
        </Text>
      )}
    </View>
  );
}
