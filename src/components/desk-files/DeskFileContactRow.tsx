import type { ReactNode } from 'react';

import { formatInlinePhone, getDeskFileTitle } from '../../domain/deskFileLabels';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { joinDetails } from '../../domain/text';
import { ListRow } from '../../ui/ListRow';

import { CallButton } from './CallButton';
import { DeskFileAvatar } from './DeskFileAvatar';

interface DeskFileContactRowProps {
  deskFile: DeskFile;
  hasCallButton?: boolean;
  onPress: (deskFileId: string) => void;
}

/** A desk file's name, code and phone. */
export function DeskFileContactRow({
  deskFile,
  hasCallButton,
  onPress,
}: DeskFileContactRowProps): ReactNode {
  const { name, fileCode, phone } = deskFile;
  return (
    <ListRow
      title={getDeskFileTitle(deskFile)}
      subtitle={joinDetails(name && fileCode, phone && formatInlinePhone(phone))}
      isSample={deskFile.isSample}
      leading={<DeskFileAvatar deskFile={deskFile} size="tile" />}
      trailingControls={hasCallButton && <CallButton deskFile={deskFile} />}
      onPress={() => onPress(deskFile.id)}
    />
  );
}
