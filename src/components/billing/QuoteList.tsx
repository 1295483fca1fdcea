import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactNode } from 'react';

import { useRecord, useRecords } from '../../data/hooks';
import { listQuotes, QUOTE_FILTERS, type QuoteFilter } from '../../data/queries/quoteQueries';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { joinDetails } from '../../domain/text';
import { CardList } from '../../ui/CardList';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { EmptyState } from '../../ui/EmptyState';
import { NoMatchState } from '../../ui/NoMatchState';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';
import { useListCriteria } from '../../ui/useListCriteria';

import { QuoteRow } from './QuoteRow';

interface QuoteListProps {
  initialFilter?: QuoteFilter;
  /** Limits the list to one desk file. */
  deskFileId?: string;
  /** The button of the empty state. */
  emptyAction: ReactNode;
  onPress: (quoteId: string) => void;
  /** Clears `deskFileId`. */
  onShowAll: () => void;
}

/** A search field, the status chips and the matching quotes. */
export function QuoteList({
  initialFilter = 'All',
  deskFileId,
  emptyAction,
  onPress,
  onShowAll,
}: QuoteListProps): ReactNode {
  const records = useRecords();
  const { query, filter, ...criteria } = useListCriteria(initialFilter);
  const deskFile = useRecord('deskFiles', deskFileId);
  const deskFileTitle = deskFile && getDeskFileTitle(deskFile);
  const quotes = useMemo(
    () => listQuotes(records, { filter, query, deskFileId: deskFile?.id }),
    [records, filter, query, deskFile],
  );

  function showAllQuotes(): void {
    criteria.clearCriteria();
    onShowAll();
  }

  if (records.quotes.size === 0) {
    return (
      <ScrollContent hasFloatingButton>
        <EmptyState
          icon={FileText}
          title="No quotes yet"
          message="A quote lists a patient's fees, prints as an estimate and tracks what is paid."
        >
          {emptyAction}
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField
          accessibilityLabel="Search quotes"
          placeholder="Title, note or desk file"
          {...criteria.searchFieldProps}
        />
        <ChoiceChips options={QUOTE_FILTERS} {...criteria.filterChipsProps} />
      </Toolbar>
      <CardList
        data={quotes}
        scrollResetKey={criteria.scrollResetKey}
        keyExtractor={({ id }) => id}
        renderRow={(quote) => (
          <QuoteRow quote={quote} isDeskFileHidden={deskFile !== undefined} onPress={onPress} />
        )}
        ListHeaderComponent={
          deskFileTitle ? (
            <SectionHeader
              title={deskFileTitle}
              trailing={<TextButton label="Show all" onPress={onShowAll} />}
            />
          ) : null
        }
        ListEmptyComponent={
          <NoMatchState
            query={query}
            filterLabel={joinDetails(deskFileTitle, criteria.activeFilter)}
            onClear={showAllQuotes}
          />
        }
      />
    </>
  );
}
