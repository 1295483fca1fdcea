import { useRecords } from '../../data/hooks';
import { countPendingCalls } from '../../data/queries/callListQueries';
import { countDueFollowUps } from '../../data/queries/followUpQueries';
import { calculateCollectedTotal } from '../../data/queries/paymentQueries';
import { countOpenQuotes } from '../../data/queries/quoteQueries';
import { hasLoaded } from '../../data/records/Records';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getDatePart } from '../../domain/localDate';
import { useFormatters } from '../../ui/FormattersContext';

type MenuItem = 'quotes' | 'payments' | 'followUps' | 'calls' | 'services' | 'backup';

/** Returns the text at the end of each menu row, or null until the history has loaded. */
export function useMenuSummaries(): Record<MenuItem, string> | null {
  const records = useRecords();
  const now = useCurrentTime();
  const { formatMoney, formatNumber, formatShortDate } = useFormatters();
  if (!hasLoaded(records, 'history')) return null;

  const today = getDatePart(now);
  const { lastBackupAt } = records.settings;
  return {
    quotes: `${formatNumber(countOpenQuotes(records))} open`,
    payments: `${formatMoney(calculateCollectedTotal(records, today, today))} today`,
    followUps: `${formatNumber(countDueFollowUps(records, today))} due`,
    calls: `${formatNumber(countPendingCalls(records, now))} to call`,
    services: formatNumber(records.services.size),
    backup: lastBackupAt
      ? `Backed up ${formatShortDate(getDatePart(lastBackupAt), today)}`
      : 'No backup yet',
  };
}
