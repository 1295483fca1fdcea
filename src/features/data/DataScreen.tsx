import { useState, type ReactNode } from 'react';

import { useHasLoaded } from '../../data/hooks';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { RADII } from '../../ui/theme/metrics';

import { BackupSheets } from './BackupSheets';
import { DataMenu } from './DataMenu';
import { EraseAllSheet } from './EraseAllSheet';
import { InvalidRowsBanner } from './InvalidRowsBanner';
import { LastBackupCard } from './LastBackupCard';
import { RemoveSamplesSheet } from './RemoveSamplesSheet';
import { RestoreSheets } from './RestoreSheets';
import { useBackupFlow } from './useBackupFlow';
import { useResetOtherTabs } from './useResetOtherTabs';
import { useRestoreFlow } from './useRestoreFlow';

export function DataScreen(): ReactNode {
  const hasLoaded = useHasLoaded('history');
  const backupFlow = useBackupFlow();
  const resetOtherTabs = useResetOtherTabs();
  const restoreFlow = useRestoreFlow(resetOtherTabs);
  const [openSheet, setOpenSheet] = useState<'removeSamples' | 'eraseAll' | null>(null);

  return (
    <Screen>
      <StackHeader title="Data" />
      <ScrollContent>
        {hasLoaded ? (
          <>
            <LastBackupCard onBackUp={backupFlow.startBackup} />
            <InvalidRowsBanner />
            <DataMenu
              onRestore={restoreFlow.startRestore}
              onShowRecoveryKey={backupFlow.showRecoveryKey}
              onRemoveSamples={() => setOpenSheet('removeSamples')}
              onEraseAll={() => setOpenSheet('eraseAll')}
            />
          </>
        ) : (
          <>
            <Skeleton height={198} borderRadius={RADII.hero} />
            <SkeletonRows rowCount={6} />
          </>
        )}
      </ScrollContent>
      <BackupSheets flow={backupFlow} />
      <RestoreSheets flow={restoreFlow} />
      {openSheet === 'removeSamples' && <RemoveSamplesSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'eraseAll' && (
        <EraseAllSheet onErased={resetOtherTabs} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
