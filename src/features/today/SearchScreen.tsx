import Search from 'lucide-react-native/icons/search';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';

import { NewDeskFileSheet } from '../../components/desk-files/NewDeskFileSheet';
import { SEARCHED_TABLES } from '../../data/queries/searchRecords';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';

import { SCOPE_LABELS, SearchResults, type SearchScope } from './SearchResults';

const SCOPES: readonly SearchScope[] = ['all', ...SEARCHED_TABLES];

export function SearchScreen(): ReactNode {
  const [typedQuery, setTypedQuery] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  const query = useDeferredValue(typedQuery).trim();
  const [isAddingDeskFile, setIsAddingDeskFile] = useState(false);
  const { openDeskFile } = useRecordNavigation();

  const openDeskFileSheet = useCallback(() => setIsAddingDeskFile(true), []);
  const clearCriteria = useCallback(() => {
    setTypedQuery('');
    setScope('all');
  }, []);

  return (
    <Screen>
      <StackHeader title="Search" />
      <Toolbar>
        <SearchField
          accessibilityLabel="Search all records"
          placeholder="Name, code, phone or title"
          autoFocus
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
        <ChoiceChips
          options={SCOPES}
          value={scope}
          getLabel={(option) => SCOPE_LABELS[option]}
          onChange={setScope}
        />
      </Toolbar>
      {query === '' ? (
        <ScrollContent keyboardDismissMode="on-drag">
          <EmptyState
            icon={Search}
            title="Who’s calling?"
            message="One search finds their desk file, appointments, plans and quotes."
          />
        </ScrollContent>
      ) : (
        <SearchResults
          query={query}
          scope={scope}
          onChangeScope={setScope}
          onClear={clearCriteria}
          onAddDeskFile={openDeskFileSheet}
        />
      )}
      {isAddingDeskFile && (
        <NewDeskFileSheet
          query={query}
          onCreate={openDeskFile}
          onClose={() => setIsAddingDeskFile(false)}
        />
      )}
    </Screen>
  );
}
