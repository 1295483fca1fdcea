import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';

import { ServiceList } from '../../components/services/ServiceList';
import { useRecordsSelector } from '../../data/hooks';
import type { Service } from '../../domain/schemas/service';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

export function ServicesScreen({ navigation }: ScreenProps<'Services'>): ReactNode {
  const hasServices = useRecordsSelector(({ services }) => services.size > 0);
  const openNewService = (): void => navigation.navigate('ServiceEditor');
  const openService = useCallback(
    ({ id }: Service) => navigation.navigate('ServiceEditor', { serviceId: id }),
    [navigation],
  );

  return (
    <Screen>
      <StackHeader title="Service Catalog" />
      {hasServices ? (
        <ServiceList onSelect={openService} />
      ) : (
        <ScrollContent hasFloatingButton>
          <EmptyState
            icon={BookOpen}
            title="No services yet"
            message="A service fills in the length of a visit and the fee on a quote."
          >
            <Button label="Add service" icon={Plus} onPress={openNewService} />
            <Button
              label="Import from a spreadsheet"
              variant="plain"
              isCompact
              onPress={() => navigation.navigate('Import')}
            />
          </EmptyState>
        </ScrollContent>
      )}
      <FloatingAddButton label="New service" onPress={openNewService} />
    </Screen>
  );
}
