import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanStatus } from '../domain/schemas/plan';
import type { QuoteStatus } from '../domain/schemas/quote';
import { Icon } from '../ui/Icon';
import { OptionRow } from '../ui/OptionRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/Text';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../ui/theme/metrics';
import { useTheme } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';

import { STATUS_TONES } from './StatusBadge';

interface StatusPickerProps<Status> {
  options: readonly Status[];
  value: Status;
  /** Explains, in the sheet, what the status affects. */
  description: string;
  onChange: (status: Status) => void;
}

/** A status badge that opens a sheet of `options`. */
export function StatusPicker<Status extends PlanStatus | QuoteStatus>({
  options,
  value,
  description,
  onChange,
}: StatusPickerProps<Status>): ReactNode {
  const { tones } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const tone = STATUS_TONES[value];

  function selectStatus(status: Status): void {
    setIsPicking(false);
    if (status !== value) onChange(status);
  }

  return (
    <>
      <Touchable
        aria-label={`Status: ${value}`}
        onPress={() => setIsPicking(true)}
        style={styles.target}
      >
        <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
          <Text variant="secondary" weight="semibold" tone={tone}>
            {value}
          </Text>
          <Icon icon={ChevronDown} size={16} tone={tone} />
        </View>
      </Touchable>
      {isPicking && (
        <Sheet title="Status" subtitle={description} onClose={() => setIsPicking(false)}>
          <RowGroup>
            {options.map((status) => (
              <OptionRow
                key={status}
                title={status}
                isSelected={status === value}
                onPress={() => selectStatus(status)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginVertical: -6 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.full,
  },
});
