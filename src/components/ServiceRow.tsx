import { memo, type ReactNode } from 'react';

import { formatDuration } from '../domain/format/timeFormatters';
import type { Service } from '../domain/schemas/service';
import { formatFeeRange } from '../domain/serviceLabels';
import { Badge } from '../ui/Badge';
import { useFormatters } from '../ui/FormattersContext';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ServiceRowProps {
  service: Service;
  onPress: (service: Service) => void;
}

export const ServiceRow = memo(function ServiceRow({
  service,
  onPress,
}: ServiceRowProps): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={service.name}
      subtitle={formatFeeRange(service, formatMoney)}
      isSample={service.isSample}
      summary={!service.active && <Badge label="Inactive" tone="gray" />}
      trailing={
        <Text variant="secondary" weight="medium" isTabular>
          {formatDuration(service.durationMin)}
        </Text>
      }
      onPress={() => onPress(service)}
    />
  );
});
