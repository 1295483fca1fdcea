import type { ComponentType } from 'react';

import type { Locale } from '../domain/format/locale';
import type { LocalDate, LocalTime } from '../domain/localDate';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** A LocalDate in date mode and a LocalTime in time mode. */
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  locale: Locale;
  accentColor: string;
  onChange: (value: LocalDate | LocalTime) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /**
   * A dialog opens on mount and calls onChange once, on confirmation. An inline picker calls
   * onChange on every change, and needs a container with a confirm button.
   */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DatePickerProps>;
}
