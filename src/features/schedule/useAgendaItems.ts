import { useMemo, useState } from 'react';

import { buildDayItems, type AgendaItem } from './agendaItems';
import { useRecords } from '../../data/hooks';
import { getAgendaWindow } from '../../data/queries/agendaQueries';
import { hasLoaded } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { addDays, type LocalDate } from '../../domain/localDate';
import type { AppointmentStatus } from '../../domain/schemas/appointment';

interface AgendaItems {
  items: AgendaItem[];
  hasLaterDays: boolean;
  loadEarlierDays: () => void;
  loadLaterDays: () => void;
}

/** The list items of a window of days around `anchorDate`, which extends at either end. */
export function useAgendaItems(
  anchorDate: LocalDate,
  status: AppointmentStatus | undefined,
): AgendaItems {
  const records = useRecords();
  const today = useCurrentDate();
  const [earlierPageCount, setEarlierPageCount] = useState(1);
  const [laterPageCount, setLaterPageCount] = useState(1);

  return useMemo(() => {
    const request = { anchorDate, today, status, earlierPageCount, laterPageCount };
    const { days, hasEarlierDays, hasLaterDays } = getAgendaWindow(records, request);
    const skeletonItems: AgendaItem[] = hasLoaded(records, 'history')
      ? []
      : [{ kind: 'skeleton', date: addDays(today, -1) }];
    return {
      items: [...skeletonItems, ...days.flatMap(buildDayItems)],
      hasLaterDays,
      loadEarlierDays: () => {
        if (hasEarlierDays) setEarlierPageCount(earlierPageCount + 1);
      },
      loadLaterDays: () => {
        if (hasLaterDays) setLaterPageCount(laterPageCount + 1);
      },
    };
  }, [records, anchorDate, today, status, earlierPageCount, laterPageCount]);
}
