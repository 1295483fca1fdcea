import { useMemo, type ReactNode } from 'react';

import { DeskFileAvatar } from '../../components/desk-files/DeskFileAvatar';
import { useRecords } from '../../data/hooks';
import { getDeskFileLinks } from '../../data/queries/deskFileLinks';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { ScreenProps } from '../../navigation/routes';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

import { DeleteDeskFileButton } from './DeleteDeskFileButton';
import { DeskFileActions } from './DeskFileActions';
import { DeskFileSummary } from './DeskFileSummary';
import { LinkedRecords } from './LinkedRecords';

export function DeskFileDetailScreen({
  route,
  navigation,
}: ScreenProps<'DeskFileDetail'>): ReactNode {
  const { deskFileId } = route.params;
  const records = useRecords();
  const deskFile = records.deskFiles.get(deskFileId);
  const links = useMemo(() => getDeskFileLinks(records, deskFileId), [records, deskFileId]);
  if (!deskFile) return <DeletedRecordScreen recordKind="desk file" />;

  return (
    <Screen>
      <StackHeader
        title="Desk file"
        trailing={
          <HeaderButton
            label="Edit"
            onPress={() => navigation.navigate('DeskFileEditor', { deskFileId })}
          />
        }
      />
      <ScrollContent>
        <DetailHeading
          title={getDeskFileTitle(deskFile)}
          subtitle={deskFile.name ? deskFile.fileCode : undefined}
          isSample={deskFile.isSample}
          leading={<DeskFileAvatar deskFile={deskFile} size="large" />}
        />
        <DeskFileActions
          deskFile={deskFile}
          onBook={() => navigation.navigate('AppointmentEditor', { deskFileId })}
        />
        <DeskFileSummary deskFile={deskFile} />
        <LinkedRecords deskFileId={deskFileId} links={links} />
        <DeleteDeskFileButton deskFile={deskFile} links={links} />
      </ScrollContent>
    </Screen>
  );
}
