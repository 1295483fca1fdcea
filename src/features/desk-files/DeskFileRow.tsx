import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeskFileAvatar } from '../../components/desk-files/DeskFileAvatar';
import { useHasLoaded, useRecordsSelector } from '../../data/hooks';
import { getLastVisit, getNextFollowUpDate } from '../../data/queries/deskFileQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { formatInlineDate } from '../../domain/format/formatInlineDate';
import { getDatePart } from '../../domain/localDate';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

interface DeskFileRowProps {
  deskFile: DeskFile;
  onPress: (deskFileId: string) => void;
}

export const DeskFileRow = memo(function DeskFileRow({
  deskFile,
  onPress,
}: DeskFileRowProps): ReactNode {
  const today = useCurrentDate();
  const formatters = useFormatters();
  const hasLoadedHistory = useHasLoaded('history');
  const lastVisit = useRecordsSelector((records) => getLastVisit(records, deskFile.id));
  const lastVisitText = lastVisit
    ? `Last visit ${formatInlineDate(getDatePart(lastVisit), today, formatters)}`
    : 'No visits yet';

  return (
    <ListRow
      title={getDeskFileTitle(deskFile)}
      subtitle={joinDetails(deskFile.name && deskFile.fileCode, hasLoadedHistory && lastVisitText)}
      isSample={deskFile.isSample}
      leading={<DeskFileAvatar deskFile={deskFile} />}
      summary={
        hasLoadedHistory ? (
          <NextFollowUp deskFile={deskFile} />
        ) : (
          <Skeleton width={56} height={14} />
        )
      }
      onPress={() => onPress(deskFile.id)}
    />
  );
});

function NextFollowUp({ deskFile }: { deskFile: DeskFile }): ReactNode {
  const today = useCurrentDate();
  const isNarrow = useIsNarrowLayout();
  const { formatRelativeDate } = useFormatters();
  const date = useRecordsSelector((records) => getNextFollowUpDate(records, deskFile));
  const isOverdue = date !== null && date < today;

  return (
    <View style={isNarrow ? styles.inline : styles.stacked}>
      <Text variant="caption" color="textMuted">
        {isOverdue ? 'Overdue' : 'Follow-up'}
      </Text>
      {date === null ? (
        <Text variant="secondary" color="textMuted">
          None
        </Text>
      ) : (
        <Text variant="secondary" weight="medium" color={isOverdue ? 'danger' : 'text'}>
          {formatRelativeDate(date, today)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
