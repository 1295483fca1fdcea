import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns2 from 'lucide-react-native/icons/columns-2';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/localDate';
import { Button } from '../../ui/Button';
import { DatePickerSheet } from '../../ui/DatePickerSheet';
import { useFormatters } from '../../ui/FormattersContext';
import { Icon } from '../../ui/Icon';
import { TabHeader } from '../../ui/screen/TabHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

const SCHEDULE_VIEWS = ['Agenda', 'Day'] as const;

export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

interface ViewSwitchProps {
  view: ScheduleView;
  onChangeView: (view: ScheduleView) => void;
}

interface ScheduleHeaderProps extends ViewSwitchProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function ScheduleHeader({
  selectedDate,
  onSelectDate,
  ...viewSwitchProps
}: ScheduleHeaderProps): ReactNode {
  const [isPickingDate, setIsPickingDate] = useState(false);
  const monthText = useFormatters().formatDate(selectedDate, 'monthYear');

  return (
    <>
      <TabHeader
        title="Schedule"
        overline={
          <Touchable
            aria-label={`Go to date: ${monthText}`}
            onPress={() => setIsPickingDate(true)}
            style={styles.monthButton}
          >
            <Text
              variant="secondary"
              weight="medium"
              color="textMuted"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {monthText}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </Touchable>
        }
        trailing={<ViewSwitch {...viewSwitchProps} />}
      />
      {isPickingDate && (
        <DatePickerSheet
          title="Go to date"
          mode="date"
          value={selectedDate}
          onChange={onSelectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

function ViewSwitch({ view, onChangeView }: ViewSwitchProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  if (!isNarrow) {
    return <SegmentedControl options={SCHEDULE_VIEWS} value={view} onChange={onChangeView} />;
  }

  const otherView = view === 'Agenda' ? 'Day' : 'Agenda';
  return (
    <Button
      label={otherView}
      accessibilityLabel={`Switch to ${otherView}`}
      icon={otherView === 'Day' ? Columns2 : List}
      variant="secondary"
      isCompact
      onPress={() => onChangeView(otherView)}
    />
  );
}

const styles = StyleSheet.create({
  // The padding makes a 44-point target, which extends over the title.
  monthButton: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingTop: SPACING.sm,
    marginBottom: -SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
