import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { useRecordsSelector } from '../../data/hooks';
import { hasActiveService } from '../../data/queries/serviceQueries';
import type { Service } from '../../domain/schemas/service';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/sheet/Sheet';

import { ServiceList } from './ServiceList';

interface ServicePickerSheetProps {
  /** The owner unmounts the sheet: `onClose` does not follow. */
  onSelect: (service: Service) => void;
  onClose: () => void;
}

/** Searches the active services. */
export function ServicePickerSheet({ onSelect, onClose }: ServicePickerSheetProps): ReactNode {
  const hasServices = useRecordsSelector(hasActiveService);
  return (
    <Sheet title="Choose a service" isFullHeight={hasServices} onClose={onClose}>
      {hasServices ? (
        <ServiceList isActiveOnly onSelect={onSelect} />
      ) : (
        <EmptyState
          icon={BookOpen}
          title="No active services"
          message="Add them under More › Service Catalog, and their times and fees fill in here."
        >
          <Button label="Continue without one" variant="soft" onPress={onClose} />
        </EmptyState>
      )}
    </Sheet>
  );
}
