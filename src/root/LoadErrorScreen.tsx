import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';

import { UnsupportedVersionError } from '../data/storage/migrations';
import { RestoreSheets } from '../features/data/RestoreSheets';
import { useRestoreFlow } from '../features/data/useRestoreFlow';
import { Button } from '../ui/Button';

import { ErrorLayout } from './ErrorLayout';

interface LoadErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function LoadErrorScreen({ error, onRetry }: LoadErrorScreenProps): ReactNode {
  const restoreFlow = useRestoreFlow();
  const advice =
    error instanceof UnsupportedVersionError
      ? 'They were saved by a newer version of this app. Update the app, then try again.'
      : 'Check that the phone has free storage, then try again.';
  return (
    <ErrorLayout
      icon={DatabaseIcon}
      title="Couldn't open your records"
      message={`Nothing has been changed or erased. ${advice}`}
    >
      <Button label="Try again" onPress={onRetry} />
      <Button label="Restore a backup" variant="secondary" onPress={restoreFlow.startRestore} />
      <RestoreSheets flow={restoreFlow} />
    </ErrorLayout>
  );
}
