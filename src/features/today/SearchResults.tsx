import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '../../data/hooks';
import {
  SEARCHED_TABLES,
  searchRecords,
  type SearchedTable,
  type SearchGroup,
  type SearchMatch,
} from '../../data/queries/searchRecords';
import { hasLoaded, type Records } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/CardSegment';
import { NoMatchState } from '../../ui/NoMatchState';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { VirtualList } from '../../ui/VirtualList';

import { SearchGroupHeader } from './SearchGroupHeader';
import { SearchMatchRow } from './SearchMatchRow';

export type SearchScope = SearchedTable | 'all';

export const SCOPE_LABELS: Record<SearchScope, string> = {
  all: 'All',
  deskFiles: 'Desk files',
  appointments: 'Appointments',
  plans: 'Plans',
  quotes: 'Quotes',
};

const PREVIEW_LIMIT = 4;
const SINGLE_TABLE_LIMIT = 100;

/** Without `match`, the item is the heading of its group. */
interface ResultItem {
  group: SearchGroup;
  match?: SearchMatch;
}

interface SearchResultsProps {
  query: string;
  scope: SearchScope;
  onChangeScope: (scope: SearchScope) => void;
  onClear: () => void;
  onAddDeskFile: () => void;
}

function hasLoadedTable(records: Records, tableName: SearchedTable): boolean {
  return hasLoaded(records, tableName === 'deskFiles' ? 'deskFiles' : 'history');
}

export const SearchResults = memo(function SearchResults({
  query,
  scope,
  onChangeScope,
  onClear,
  onAddDeskFile,
}: SearchResultsProps): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const tableNames = useMemo(() => (scope === 'all' ? SEARCHED_TABLES : [scope]), [scope]);
  const items = useMemo(() => {
    const groups = searchRecords(records, {
      query,
      today,
      limit: scope === 'all' ? PREVIEW_LIMIT : SINGLE_TABLE_LIMIT,
      tableNames: tableNames.filter((tableName) => hasLoadedTable(records, tableName)),
    });
    return groups.flatMap((group): ResultItem[] => [
      { group },
      ...group.matches.map((match) => ({ group, match })),
    ]);
  }, [records, query, today, scope, tableNames]);

  function renderFooter(): ReactNode {
    if (!tableNames.every((tableName) => hasLoadedTable(records, tableName))) {
      return <SkeletonRows rowCount={3} />;
    }
    if (items.length === 0) {
      return (
        <>
          {tableNames.includes('deskFiles') && (
            <Button label="New desk file" icon={UserPlus} variant="soft" onPress={onAddDeskFile} />
          )}
          <NoMatchState
            query={query}
            filterLabel={scope === 'all' ? undefined : SCOPE_LABELS[scope]}
            onClear={onClear}
          />
        </>
      );
    }
    if (scope === 'all' || !items[0]?.group.hasMore) return null;
    return (
      <Text variant="secondary" color="textMuted" style={styles.limitNote}>
        {`These are the first ${SINGLE_TABLE_LIMIT} matches. Add a word to narrow them down.`}
      </Text>
    );
  }

  return (
    <VirtualList
      data={items}
      scrollResetKey={`${scope}/${query}`}
      keyExtractor={({ group, match }) => `${group.tableName}/${match?.record.id ?? ''}`}
      getItemType={({ match }) => match?.tableName ?? 'heading'}
      renderItem={({ item: { group, match }, index }) =>
        match ? (
          <CardSegment isFirst={match === group.matches[0]} isLast={match === group.matches.at(-1)}>
            <SearchMatchRow match={match} />
          </CardSegment>
        ) : (
          <SearchGroupHeader
            title={SCOPE_LABELS[group.tableName]}
            isFirst={index === 0}
            hasMore={group.hasMore && scope === 'all'}
            onSeeMore={() => onChangeScope(group.tableName)}
          />
        )
      }
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
    />
  );
});

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
  limitNote: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
