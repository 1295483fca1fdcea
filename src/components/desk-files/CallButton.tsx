import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactNode } from 'react';

import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { IconButton } from '../../ui/IconButton';
import { useExternalApps } from '../../ui/useExternalApps';

interface CallButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'style'> {
  deskFile: DeskFile | undefined;
}

/** Renders nothing unless the desk file has a phone. */
export function CallButton({ deskFile, variant = 'soft', style }: CallButtonProps): ReactNode {
  const { openDialer } = useExternalApps();
  const phone = deskFile?.phone;
  if (!phone) return null;
  return (
    <IconButton
      icon={Phone}
      variant={variant}
      accessibilityLabel={`Call ${getDeskFileTitle(deskFile)}`}
      onPress={() => openDialer(phone)}
      style={style}
    />
  );
}
