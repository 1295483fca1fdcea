import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';

import { useCurrentDate } from '../device/CurrentTimeProvider';
import type { LocalDate } from '../domain/localDate';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { DatePickerSheet } from './DatePickerSheet';

interface DateChipsProps<Value extends LocalDate | null> {
  /** Titles the date picker. */
  label: string;
  presets: readonly { label: string; date: Value }[];
  value: Value;
  minimumDate?: LocalDate;
  onChange: (date: Value | LocalDate) => void;
}

/** One chip per preset, and a last chip that opens the date picker. */
export function DateChips<Value extends LocalDate | null>({
  label,
  presets,
  value,
  minimumDate,
  onChange,
}: DateChipsProps<Value>): ReactNode {
  const today = useCurrentDate();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.date === value}
            onPress={() => onChange(preset.date)}
          />
        ))}
        <Chip
          label="Date"
          icon={CalendarDays}
          isSelected={presets.every(({ date }) => date !== value)}
          onPress={() => setIsPicking(true)}
        />
      </ChipRow>
      {isPicking && (
        <DatePickerSheet
          title={label}
          mode="date"
          value={value ?? today}
          minimumDate={minimumDate}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
