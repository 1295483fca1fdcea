import type { ReactNode } from 'react';

import { useHasLoaded } from '../../data/hooks';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { SkeletonRows } from '../../ui/SkeletonRows';

/** Until the history has loaded, an appointment that is not in memory may still be on disk. */
export function MissingAppointment(): ReactNode {
  const hasLoadedHistory = useHasLoaded('history');
  if (hasLoadedHistory) return <DeletedRecordScreen recordKind="appointment" />;
  return (
    <Screen>
      <StackHeader title="Appointment" />
      <ScrollContent>
        <SkeletonRows rowCount={4} />
      </ScrollContent>
    </Screen>
  );
}
