import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactNode } from 'react';

import { deleteService } from '../../data/commands/serviceCommands';
import { useDatabase, useHasLoaded, useRecords } from '../../data/hooks';
import { countServiceLinks } from '../../data/queries/serviceQueries';
import type { Service } from '../../domain/schemas/service';
import { CountRow } from '../../ui/CountRow';
import { DeleteButton } from '../../ui/DeleteButton';
import { RowGroup } from '../../ui/RowGroup';
import { SkeletonRows } from '../../ui/SkeletonRows';

export function DeleteServiceButton({ service }: { service: Service }): ReactNode {
  const database = useDatabase();
  const hasLoadedHistory = useHasLoaded('history');
  return (
    <DeleteButton
      recordKind="service"
      recordName={`“${service.name}”`}
      message="Visits, plans and quotes that use it keep its name and their fees. To hide it instead, switch off Active."
      onDelete={() => deleteService(database, service.id)}
    >
      {hasLoadedHistory ? <LinkCounts serviceId={service.id} /> : <SkeletonRows rowCount={1} />}
    </DeleteButton>
  );
}

/** Mounts with the confirmation sheet, so that opening the editor scans no table. */
function LinkCounts({ serviceId }: { serviceId: string }): ReactNode {
  const records = useRecords();
  const counts = useMemo(() => countServiceLinks(records, serviceId), [records, serviceId]);
  const rows = [
    { label: 'Appointments', icon: CalendarDays, count: counts.appointmentCount },
    { label: 'Plan lines', icon: ClipboardList, count: counts.planLineCount },
    { label: 'Quote lines', icon: FileText, count: counts.quoteLineCount },
  ].filter(({ count }) => count > 0);

  return (
    <RowGroup>
      {rows.map((row) => (
        <CountRow key={row.label} {...row} />
      ))}
    </RowGroup>
  );
}
