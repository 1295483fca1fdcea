import type { ReactNode } from 'react';

import { AppointmentRow } from '../../components/AppointmentRow';
import type { Appointment } from '../../domain/schemas/appointment';
import { Card } from '../../ui/Card';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface PlanVisitsSectionProps {
  /** The plan's desk file. A visit that belongs to another one names it. */
  deskFileId: string | null;
  appointments: readonly Appointment[];
  onOpenAppointment: (appointmentId: string) => void;
}

export function PlanVisitsSection({
  deskFileId,
  appointments,
  onOpenAppointment,
}: PlanVisitsSectionProps): ReactNode {
  return (
    <Section title="Visits">
      {appointments.length > 0 ? (
        <RowGroup isAnimated>
          {appointments.map((appointment) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              isDateVisible
              isDeskFileHidden={appointment.deskFileId === deskFileId}
              onPress={onOpenAppointment}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text variant="secondary" color="textMuted">
            No visits booked for this plan
          </Text>
        </Card>
      )}
    </Section>
  );
}
