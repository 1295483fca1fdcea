import { useState, type ReactNode } from 'react';

import type { DatePickerProps } from '../device/DatePicker';
import { useDevice } from '../device/DeviceContext';

import { Button } from './Button';
import { Card } from './Card';
import { useFormatters } from './FormattersContext';
import { Sheet } from './sheet/Sheet';
import { SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface DatePickerSheetProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
> {
  title: string;
  /** Called on dismissal, and after `onChange`. */
  onClose: () => void;
}

/** Shows the platform's date or time picker while it is mounted. */
export function DatePickerSheet({
  title,
  value,
  onChange,
  onClose,
  ...options
}: DatePickerSheetProps): ReactNode {
  const { presentation, Component: Picker } = useDevice().datePicker;
  const { locale } = useFormatters();
  const { colors } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = { ...options, locale, accentColor: colors.primary, onDismiss: onClose };

  function confirmValue(confirmedValue: string): void {
    onChange(confirmedValue);
    onClose();
  }

  if (presentation === 'dialog')
    return <Picker {...pickerProps} value={value} onChange={confirmValue} />;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmValue(draftValue)} />}
    >
      <Card style={{ alignItems: 'center', padding: SPACING.xs }}>
        <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      </Card>
    </Sheet>
  );
}
