import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ChairChoiceRow } from '../../components/availability/ChairChoiceRow';
import { DateAndTimeButtons } from '../../components/availability/DateAndTimeButtons';
import { useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { changeEnd, changeStart } from '../../domain/appointments/appointmentEdit';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { RowGroup } from '../../ui/RowGroup';
import { ValueRow } from '../../ui/ValueRow';

import type { AppointmentControl } from './appointmentForm';
import type { TimeSelection } from './useTimeSelection';

interface TimeSlotFieldsProps {
  control: AppointmentControl;
  timeSelection: TimeSelection;
}

export function TimeSlotFields({ control, timeSelection }: TimeSlotFieldsProps): ReactNode {
  const chairs = listChairs(useRecords());
  const { selectTime, selectChair } = timeSelection;
  const [start, chairId] = useWatch({ control, name: ['start', 'chairId'] });
  const {
    field: { ref: fieldRef, value: end },
    fieldState,
  } = useController({ control, name: 'end' });

  return (
    <RowGroup>
      <ValueRow label="Starts">
        <DateAndTimeButtons
          labelPrefix="Start"
          value={start}
          onChange={(newStart) => selectTime(changeStart({ start, end }, newStart))}
        />
      </ValueRow>
      <FieldFrame
        layout="row"
        label="Ends"
        errorMessage={fieldState.error?.message}
        fieldRef={fieldRef}
      >
        <DateAndTimeButtons
          labelPrefix="End"
          value={end}
          hasError={fieldState.invalid}
          onChange={(newEnd) => selectTime(changeEnd({ start, end }, newEnd))}
        />
      </FieldFrame>
      {chairs.length > 1 && (
        <ChairChoiceRow chairs={chairs} chairId={chairId} onChange={selectChair} />
      )}
    </RowGroup>
  );
}
