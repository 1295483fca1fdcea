import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { IconButton } from '../../ui/IconButton';
import { NoMatchState } from '../../ui/NoMatchState';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';

import { PaymentList } from './PaymentList';
import { PaymentListHeader } from './PaymentListHeader';

export function PaymentsScreen({ route, navigation }: ScreenProps<'Payments'>): ReactNode {
  const today = useCurrentDate();
  const startDate = route.params?.startDate;
  const deskFileId = useRecord('deskFiles', route.params?.deskFileId)?.id;
  const scope = useMemo(
    () => ({ startDate, endDate: startDate && today, deskFileId }),
    [startDate, today, deskFileId],
  );
  // Null while the search field is closed.
  const [typedQuery, setTypedQuery] = useState<string | null>(null);
  const isSearching = typedQuery !== null;
  const query = useDeferredValue(typedQuery?.trim() ?? '');

  const openEditor = (): void => navigation.navigate('PaymentEditor', { deskFileId });
  const openPayment = useCallback(
    (paymentId: string) => navigation.navigate('PaymentEditor', { paymentId }),
    [navigation],
  );
  const clearScope = useCallback(() => navigation.replaceParams({}), [navigation]);

  const emptyState = query ? (
    <NoMatchState query={query} onClear={() => setTypedQuery('')} />
  ) : (
    <EmptyState
      icon={Banknote}
      title={startDate ? 'No payments in this range' : 'No payments yet'}
      message="Record what a patient pays, and each day adds up here."
    >
      <Button label="Add payment" icon={Plus} onPress={openEditor} />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader
        title="Payments"
        trailing={
          isSearching ? (
            <HeaderButton label="Cancel" weight="regular" onPress={() => setTypedQuery(null)} />
          ) : (
            <IconButton
              icon={Search}
              iconSize={22}
              accessibilityLabel="Search"
              onPress={() => setTypedQuery('')}
            />
          )
        }
      />
      {isSearching && (
        <Toolbar>
          <SearchField
            accessibilityLabel="Search payments"
            placeholder="Name, amount, method or note"
            autoFocus
            value={typedQuery}
            onChangeText={setTypedQuery}
          />
        </Toolbar>
      )}
      <PaymentList
        scope={scope}
        query={query}
        header={
          <PaymentListHeader scope={scope} isSearching={isSearching} onShowAll={clearScope} />
        }
        emptyState={emptyState}
        onPress={openPayment}
      />
      <FloatingAddButton label="New payment" onPress={openEditor} />
    </Screen>
  );
}
