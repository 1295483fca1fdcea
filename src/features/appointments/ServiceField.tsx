import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ServicePickerSheet } from '../../components/services/ServicePickerSheet';
import { useDatabase, useRecord } from '../../data/hooks';
import { listSuggestedServices } from '../../data/queries/appointmentFormQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { formatDuration } from '../../domain/format/timeFormatters';
import type { Service } from '../../domain/schemas/service';
import { joinDetails } from '../../domain/text';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { FieldFrame } from '../../ui/form/FieldFrame';

import type { AppointmentControl } from './appointmentForm';

interface ServiceFieldProps {
  control: AppointmentControl;
  onSelect: (service: Service | null) => void;
}

export function ServiceField({ control, onSelect }: ServiceFieldProps): ReactNode {
  const database = useDatabase();
  const today = useCurrentDate();
  const [serviceId, serviceLabel] = useWatch({ control, name: ['serviceId', 'serviceLabel'] });
  const selectedService = useRecord('services', serviceId);
  // Read once, so that the chips keep their order when the history finishes loading.
  const [suggestedServices] = useState(() => listSuggestedServices(database.getRecords(), today));
  const [isPicking, setIsPicking] = useState(false);

  const isSuggested = suggestedServices.some(({ id }) => id === serviceId);
  const services =
    selectedService && !isSuggested ? [selectedService, ...suggestedServices] : suggestedServices;

  function selectAndClose(service: Service): void {
    onSelect(service);
    setIsPicking(false);
  }

  return (
    <FieldFrame label="Service">
      <ChipRow>
        <Chip
          icon={Search}
          label={services.length === 0 ? 'Search services' : undefined}
          accessibilityLabel="Search services"
          onPress={() => setIsPicking(true)}
        />
        {!selectedService && serviceLabel !== null && (
          <Chip label={serviceLabel} isSelected onPress={() => setIsPicking(true)} />
        )}
        {services.map((service) => (
          <Chip
            key={service.id}
            label={joinDetails(
              service.name,
              service.id === serviceId && formatDuration(service.durationMin),
            )}
            isSelected={service.id === serviceId}
            onPress={() => onSelect(service)}
          />
        ))}
        {(serviceId ?? serviceLabel) !== null && (
          <Chip label="No service" isSelected={false} onPress={() => onSelect(null)} />
        )}
      </ChipRow>
      {isPicking && (
        <ServicePickerSheet onSelect={selectAndClose} onClose={() => setIsPicking(false)} />
      )}
    </FieldFrame>
  );
}
