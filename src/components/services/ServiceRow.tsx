import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/format/timeFormatters';
import type { Service } from '../../domain/schemas/service';
import { formatFeeRange } from '../../domain/serviceLabels';
import { Badge } from '../../ui/Badge';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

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
      summary={
        <View style={styles.summary}>
          {!service.active && <Badge label="Inactive" tone="gray" />}
          <Text variant="secondary" weight="medium" isTabular>
            {formatDuration(service.durationMin)}
          </Text>
        </View>
      }
      onPress={() => onPress(service)}
    />
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
