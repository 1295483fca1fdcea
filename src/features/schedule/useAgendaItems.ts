import { useMemo, useState } from 'react';

import { useRecords } from '../../data/hooks';
import { getAgendaWindow } from '../../data/queries/agendaQueries';
import { hasLoaded } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { LocalDate } from '../../domain/localDate';
import type { AppointmentStatus } from '../../domain/schemas/appointment';

import { buildDayItems, type AgendaItem } from './agendaItems';

interface AgendaItems {
  items: AgendaItem[];
  /** Also true until the history has loaded. */
  hasEarlierDays: boolean;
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
    return {
      items: days.flatMap(buildDayItems),
      hasEarlierDays: hasEarlierDays || !hasLoaded(records, 'history'),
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
