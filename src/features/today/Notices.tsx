import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useRecordsSelector, useSettings } from '../../data/hooks';
import { hasSampleData } from '../../data/queries/sampleDataQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getOverdueBackupDate } from '../../domain/backup/backupReminder';
import type { StackNavigation } from '../../navigation/routes';
import { useFormatters } from '../../ui/FormattersContext';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';

export function Notices(): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const today = useCurrentDate();
  const { formatCount, formatShortDate } = useFormatters();
  const overdueBackupDate = getOverdueBackupDate(useSettings(), today);
  const invalidRowCount = useRecordsSelector((records) => records.invalidRowCount);
  const hasSamples = useRecordsSelector(hasSampleData);
  if (overdueBackupDate === null && invalidRowCount === 0 && !hasSamples) return null;

  const openData = (): void => navigate('Data');

  return (
    <RowGroup>
      {overdueBackupDate !== null && (
        <MenuRow
          title="Time for a backup"
          subtitle={`Your changes since ${formatShortDate(overdueBackupDate, today)} are only on this phone`}
          icon={ShieldAlert}
          tone="amber"
          onPress={openData}
        />
      )}
      {invalidRowCount > 0 && (
        <MenuRow
          title={`${formatCount(invalidRowCount, 'record')} couldn't be read`}
          subtitle="Kept on this phone and in backups"
          icon={TriangleAlert}
          tone="amber"
          onPress={openData}
        />
      )}
      {hasSamples && (
        <MenuRow
          title="You’re looking at sample data"
          subtitle="Remove it when you’re ready"
          icon={Eraser}
          onPress={openData}
        />
      )}
    </RowGroup>
  );
}
