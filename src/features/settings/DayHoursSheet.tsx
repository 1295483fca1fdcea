import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { saveDayHours } from '../../data/commands/openingHoursCommands';
import { useDatabase } from '../../data/hooks';
import { dayHoursFormSchema, type DayHoursFormValues } from '../../domain/schemas/settingsForms';
import { FormSheet } from '../../ui/form/FormSheet';
import { SwitchField } from '../../ui/form/SwitchField';
import { useAppForm } from '../../ui/form/useAppForm';
import { RowGroup } from '../../ui/RowGroup';
import { useShowToast } from '../../ui/toast/ToastProvider';

import { TimeRangeField } from './TimeRangeField';
import type { Weekday } from './weekdays';

interface DayHoursSheetProps {
  weekday: Weekday;
  onClose: () => void;
}

export function DayHoursSheet({ weekday, onClose }: DayHoursSheetProps): ReactNode {
  const database = useDatabase();
  const showToast = useShowToast();
  const form = useAppForm(dayHoursFormSchema, { hours: weekday.hours, isAppliedToOpenDays: false });
  const { control } = form;
  const [isOpen, hasBreak] = useWatch({ control, name: ['hours.isOpen', 'hours.hasBreak'] });

  async function saveHours(values: DayHoursFormValues): Promise<void> {
    await saveDayHours(database, weekday.index, values);
    showToast({ message: 'Opening hours saved' });
  }

  return (
    <FormSheet
      form={form}
      title={`${weekday.name} hours`}
      subtitle="Free times follow these hours. Booked visits stay."
      onSave={saveHours}
      onClose={onClose}
    >
      <RowGroup>
        <SwitchField control={control} name="hours.isOpen" label={`Open on ${weekday.name}s`} />
        {isOpen && <TimeRangeField control={control} range="opening" />}
      </RowGroup>
      {isOpen && (
        <>
          <RowGroup>
            <SwitchField control={control} name="hours.hasBreak" label="Close for a break" />
            {hasBreak && <TimeRangeField control={control} range="break" />}
          </RowGroup>
          <RowGroup>
            <SwitchField
              control={control}
              name="isAppliedToOpenDays"
              label="Use for every open day"
              description="Closed days stay closed"
            />
          </RowGroup>
        </>
      )}
    </FormSheet>
  );
}
