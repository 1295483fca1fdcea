import { useMemo, useState } from 'react';

import { useRecords } from '../../data/hooks';
import { listCalls } from '../../data/queries/listCalls';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getContactRecord, isConfirmedCall, type CallReason } from '../../domain/calls/call';
import { getDatePart } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';

import { buildCallListItems, type CallListItem } from './callListItems';

export function useCallListItems(reason: CallReason): CallListItem[] {
  const records = useRecords();
  const now = useCurrentTime();
  const { formatRelativeDate } = useFormatters();
  const [initiallyConfirmedIds] = useState(() => {
    const confirmedCalls = listCalls(records, 'Confirm', now).filter(isConfirmedCall);
    return new Set(confirmedCalls.map((call) => getContactRecord(call).id));
  });

  return useMemo(
    () =>
      buildCallListItems(reason, listCalls(records, reason, now), {
        formatDay: (date) => formatRelativeDate(date, getDatePart(now)),
        initiallyConfirmedIds,
      }),
    [records, reason, now, formatRelativeDate, initiallyConfirmedIds],
  );
}
