import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FollowUpRow } from '../../components/FollowUpRow';
import { useRecords } from '../../data/hooks';
import { getFollowUpSections, type FollowUpCriteria } from '../../data/queries/followUpSections';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { CardSegment } from '../../ui/CardSegment';
import { useFormatters } from '../../ui/FormattersContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme/metrics';
import { VirtualList } from '../../ui/VirtualList';

import { buildFollowUpListItems, type FollowUpListItem } from './followUpListItems';

const DONE_PAGE_SIZE = 100;

interface FollowUpListProps extends FollowUpCriteria {
  noMatchState: ReactElement;
}

export function FollowUpList({
  query,
  deskFileId,
  maxDueDate,
  noMatchState,
}: FollowUpListProps): ReactNode {
  const { openFollowUp } = useRecordNavigation();
  const records = useRecords();
  const { formatNumber } = useFormatters();
  const [doneLimit, setDoneLimit] = useState(DONE_PAGE_SIZE);
  const sections = useMemo(
    () => getFollowUpSections(records, { query, deskFileId, maxDueDate }, doneLimit),
    [records, query, deskFileId, maxDueDate, doneLimit],
  );
  const items = useMemo(() => buildFollowUpListItems(sections), [sections]);

  function renderItem({ item, index }: { item: FollowUpListItem; index: number }): ReactElement {
    switch (item.kind) {
      case 'header':
        return (
          <View
            accessible
            role="heading"
            aria-label={`${item.title}: ${formatNumber(item.count)}`}
            style={{ paddingTop: index === 0 ? 0 : SPACING.md }}
          >
            <SectionHeader title={item.title} detail={formatNumber(item.count)} />
          </View>
        );
      case 'row':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <FollowUpRow followUp={item.followUp} onPress={openFollowUp} />
          </CardSegment>
        );
      case 'emptySection':
        return (
          <RowGroup>
            <ListRow
              title={maxDueDate ? 'Nothing due' : 'Nothing open'}
              leading={<IconTile icon={CheckCheck} tone="teal" />}
            />
          </RowGroup>
        );
    }
  }

  return (
    <VirtualList
      data={items}
      scrollResetKey={`${deskFileId}/${maxDueDate}/${query}`}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      onEndReached={() => setDoneLimit(sections.doneFollowUps.length + DONE_PAGE_SIZE)}
      ListEmptyComponent={noMatchState}
    />
  );
}
