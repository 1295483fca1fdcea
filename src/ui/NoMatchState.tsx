import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoMatchStateProps {
  query?: string;
  /** The label of the active filter, if there is one. */
  filterLabel?: string;
  onClear: () => void;
}

export function NoMatchState({ query = '', filterLabel, onClear }: NoMatchStateProps): ReactNode {
  const trimmedQuery = query.trim();
  const subject = trimmedQuery ? `Nothing matches “${trimmedQuery}”` : 'There is nothing';
  const scope = filterLabel ? ` under “${filterLabel}”` : '';
  return (
    <EmptyState icon={SearchX} tone="gray" title="No matches" message={`${subject}${scope}.`}>
      <Button
        label={trimmedQuery ? 'Clear search' : 'Clear filter'}
        variant="soft"
        onPress={onClear}
      />
    </EmptyState>
  );
}
