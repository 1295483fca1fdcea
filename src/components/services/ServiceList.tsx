import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import {
  filterServices,
  listActiveServices,
  listServices,
} from '../../data/queries/serviceQueries';
import type { Service } from '../../domain/schemas/service';
import { CardList } from '../../ui/CardList';
import { NoMatchState } from '../../ui/NoMatchState';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';

import { ServiceRow } from './ServiceRow';

interface ServiceListProps {
  isActiveOnly?: boolean;
  onSelect: (service: Service) => void;
}

/** A search field above the services that match it. */
export function ServiceList({ isActiveOnly, onSelect }: ServiceListProps): ReactNode {
  const records = useRecords();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const catalog = useMemo(
    () => (isActiveOnly ? listActiveServices(records) : listServices(records)),
    [isActiveOnly, records],
  );
  const services = useMemo(() => filterServices(catalog, query), [catalog, query]);

  return (
    <>
      <Toolbar>
        <SearchField
          accessibilityLabel="Search services"
          placeholder="Service name"
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
      </Toolbar>
      <CardList
        data={services}
        scrollResetKey={query}
        keyExtractor={({ id }) => id}
        renderRow={(service) => <ServiceRow service={service} onPress={onSelect} />}
        ListEmptyComponent={<NoMatchState query={query} onClear={() => setTypedQuery('')} />}
      />
    </>
  );
}
