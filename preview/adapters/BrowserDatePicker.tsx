import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../src/device/DatePicker';

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate = '9999-12-31',
  onChange,
}: DatePickerProps): ReactNode {
  const limits = mode === 'date' && { min: minimumDate ?? '1900-01-01', max: maximumDate };
  return (
    <input
      aria-label="Picker value"
      type={mode}
      required
      defaultValue={value}
      {...limits}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ padding: 20, border: 0, background: 'none', font: '22px Inter_600SemiBold' }}
    />
  );
}
