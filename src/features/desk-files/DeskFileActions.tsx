import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import type { DeskFile } from '../../domain/schemas/deskFile';
import { ActionTile } from '../../ui/ActionTile';
import { TileRow } from '../../ui/TileRow';
import { useExternalApps } from '../../ui/useExternalApps';

interface DeskFileActionsProps {
  deskFile: DeskFile;
  onBook: () => void;
}

export function DeskFileActions({ deskFile, onBook }: DeskFileActionsProps): ReactNode {
  const { openDialer, openMessaging, openMail } = useExternalApps();
  const { phone, email } = deskFile;
  return (
    <TileRow>
      {phone !== null && <ActionTile icon={Phone} label="Call" onPress={() => openDialer(phone)} />}
      {phone !== null && (
        <ActionTile icon={MessageSquare} label="Text" onPress={() => openMessaging(phone)} />
      )}
      {email !== null && <ActionTile icon={Mail} label="Email" onPress={() => openMail(email)} />}
      <ActionTile icon={CalendarPlus} label="Book" onPress={onBook} />
    </TileRow>
  );
}
