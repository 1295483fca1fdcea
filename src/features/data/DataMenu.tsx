import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listSampleRemovals } from '../../data/queries/sampleDataQueries';
import type { StackNavigation } from '../../navigation/routes';
import { MenuRow } from '../../ui/MenuRow';
import { RowGroup } from '../../ui/RowGroup';

interface DataMenuProps {
  onRestore: () => void;
  onShowRecoveryKey: () => void;
  onRemoveSamples: () => void;
  onEraseAll: () => void;
}

export function DataMenu({
  onRestore,
  onShowRecoveryKey,
  onRemoveSamples,
  onEraseAll,
}: DataMenuProps): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  const records = useRecords();
  const hasSamples = useMemo(() => listSampleRemovals(records).length > 0, [records]);

  return (
    <>
      <RowGroup>
        <MenuRow title="Restore a backup" icon={Undo2} onPress={onRestore} />
        <MenuRow title="Recovery key" icon={KeyRound} onPress={onShowRecoveryKey} />
        <MenuRow
          title="App lock"
          icon={Lock}
          value={records.settings.isAppLockEnabled ? 'On' : 'Off'}
          onPress={() => navigate('AppLock')}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          title="Import from a spreadsheet"
          icon={Download}
          onPress={() => navigate('Import')}
        />
        <MenuRow title="Export to a spreadsheet" icon={Share} onPress={() => navigate('Export')} />
      </RowGroup>
      <RowGroup isAnimated>
        {hasSamples && (
          <MenuRow title="Remove sample data" icon={Eraser} onPress={onRemoveSamples} />
        )}
        <MenuRow title="Erase all" icon={Trash} tone="red" onPress={onEraseAll} />
      </RowGroup>
    </>
  );
}
