import { useDeferredValue, useState } from 'react';

interface ListCriteria<Filter extends string> {
  /** Deferred, so that a slow query does not delay typing. */
  query: string;
  filter: Filter | 'All';
  /** Undefined while the filter is `All`. */
  activeFilter: Filter | undefined;
  /** The value for VirtualList's prop of this name. */
  scrollResetKey: string;
  searchFieldProps: { value: string; onChangeText: (query: string) => void };
  filterChipsProps: { value: Filter | 'All'; onChange: (filter: Filter | 'All') => void };
  clearCriteria: () => void;
}

/** The state of a list with a SearchField and ChoiceChips. */
export function useListCriteria<Filter extends string>(
  initialFilter: Filter | 'All' = 'All',
): ListCriteria<Filter> {
  const [typedQuery, setTypedQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const query = useDeferredValue(typedQuery);

  return {
    query,
    filter,
    activeFilter: filter === 'All' ? undefined : filter,
    scrollResetKey: `${filter}/${query}`,
    searchFieldProps: { value: typedQuery, onChangeText: setTypedQuery },
    filterChipsProps: { value: filter, onChange: setFilter },
    clearCriteria: () => {
      setTypedQuery('');
      setFilter('All');
    },
  };
}
