import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { useRecordsSelector, useSettings } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getOverdueBackupDate } from '../../domain/backupReminder';
import type { StackNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';

export function Notices(): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const today = useCurrentDate();
  const { formatCount, formatShortDate } = useFormatters();
  const overdueBackupDate = getOverdueBackupDate(useSettings(), today);
  const invalidRowCount = useRecordsSelector((records) => records.invalidRowCount);

  return (
    <>
      {overdueBackupDate !== null && (
        <RowGroup>
          <MenuRow
            title="Time for a backup"
            subtitle={`Your changes since ${formatShortDate(overdueBackupDate, today)} are only on this phone`}
            icon={ShieldAlert}
            tone="amber"
            onPress={() => navigate('Data')}
          />
        </RowGroup>
      )}
      {invalidRowCount > 0 && (
        <Banner
          kind="info"
          message={`${formatCount(invalidRowCount, 'record')} couldn't be read. Unreadable records are kept on this phone and included in backups.`}
        />
      )}
    </>
  );
}
