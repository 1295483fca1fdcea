import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';

import { QuoteList } from '../../components/billing/QuoteList';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';

export function QuotesScreen({ route, navigation }: ScreenProps<'Quotes'>): ReactNode {
  const { filter, deskFileId } = route.params ?? {};

  const openEditor = (): void => navigation.navigate('QuoteEditor', { deskFileId });
  const openQuote = useCallback(
    (quoteId: string) => navigation.navigate('QuoteDetail', { quoteId }),
    [navigation],
  );

  return (
    <Screen>
      <StackHeader title="Quotes" />
      <QuoteList
        initialFilter={filter}
        deskFileId={deskFileId}
        emptyAction={<Button label="Add quote" icon={Plus} onPress={openEditor} />}
        onPress={openQuote}
        onShowAll={() => navigation.setParams({ deskFileId: undefined })}
      />
      <FloatingAddButton label="New quote" onPress={openEditor} />
    </Screen>
  );
}
