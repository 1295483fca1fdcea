import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchMatchRow } from './SearchMatchRow';
import { useRecords } from '../../data/hooks';
import {
  searchRecords,
  type SearchedTable,
  type SearchGroup,
  type SearchMatch,
} from '../../data/queries/searchRecords';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { CardSegment } from '../../ui/CardSegment';
import { NoMatchState } from '../../ui/NoMatchState';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme/metrics';
import { VirtualList } from '../../ui/VirtualList';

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
}

export const SearchResults = memo(function SearchResults({
  query,
  scope,
  onChangeScope,
  onClear,
}: SearchResultsProps): ReactNode {
  const records = useRecords();
  const today = useCurrentDate();
  const items = useMemo(() => {
    const bounds =
      scope === 'all'
        ? { limit: PREVIEW_LIMIT }
        : { limit: SINGLE_TABLE_LIMIT, tableNames: [scope] };
    return searchRecords(records, { query, today, ...bounds }).flatMap((group): ResultItem[] => [
      { group },
      ...group.matches.map((match) => ({ group, match })),
    ]);
  }, [records, query, scope, today]);

  function renderHeading({ tableName, hasMore }: SearchGroup, index: number): ReactElement {
    const title = SCOPE_LABELS[tableName];
    return (
      <View style={index > 0 && styles.laterHeading}>
        <SectionHeader
          title={title}
          trailing={
            hasMore &&
            scope === 'all' && (
              <TextButton
                label="See more"
                accessibilityLabel={`See more ${title.toLowerCase()}`}
                onPress={() => onChangeScope(tableName)}
              />
            )
          }
        />
      </View>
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
          renderHeading(group, index)
        )
      }
      ListEmptyComponent={
        <NoMatchState
          query={query}
          filterLabel={scope === 'all' ? undefined : SCOPE_LABELS[scope]}
          onClear={onClear}
        />
      }
      ListFooterComponent={
        scope !== 'all' && items[0]?.group.hasMore ? (
          <Text variant="secondary" color="textMuted" style={styles.footer}>
            {`These are the first ${SINGLE_TABLE_LIMIT} matches. Add a word to narrow them down.`}
          </Text>
        ) : null
      }
    />
  );
});

const styles = StyleSheet.create({
  laterHeading: { paddingTop: SPACING.md },
  footer: { padding: SPACING.lg, textAlign: 'center' },
});
