import type { ReactNode } from 'react';

import { useHasLoaded, useRecordsSelector } from '../../data/hooks';
import { getLastVisit } from '../../data/queries/deskFileQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { Skeleton } from '../../ui/Skeleton';
import { ValueRow } from '../../ui/ValueRow';

/** The editor's read-only field, derived from the Completed appointments. */
export function LastVisitRow({ deskFileId }: { deskFileId: string }): ReactNode {
  const today = useCurrentDate();
  const { formatRelativeDateTime } = useFormatters();
  const hasLoadedHistory = useHasLoaded('history');
  const lastVisit = useRecordsSelector((records) => getLastVisit(records, deskFileId));
  const text = lastVisit ? formatRelativeDateTime(lastVisit, today) : 'No visits yet';

  return (
    <RowGroup>
      <ValueRow label="Last visit">
        {hasLoadedHistory ? text : <Skeleton width={120} height={14} />}
      </ValueRow>
    </RowGroup>
  );
}
