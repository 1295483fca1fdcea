import { useEffect, type ReactNode } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/sheet/Sheet';

interface FailureSheetProps {
  title: string;
  advice: string;
  retryLabel: string;
  onRetry: () => void;
  onClose: () => void;
}

export function FailureSheet({
  title,
  advice,
  retryLabel,
  onRetry,
  onClose,
}: FailureSheetProps): ReactNode {
  const { playHaptic } = useDevice();
  useEffect(() => {
    playHaptic('error');
  }, [playHaptic]);

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={retryLabel} onPress={onRetry} />}>
      <Banner kind="error" message={advice} />
    </Sheet>
  );
}
