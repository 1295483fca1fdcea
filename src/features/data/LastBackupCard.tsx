import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

import { formatBackupCoverage, formatLastBackup } from './backupLabels';

export function LastBackupCard({ onBackUp }: { onBackUp: () => void }): ReactNode {
  const records = useRecords();
  const formatters = useFormatters();
  const lastBackupText = formatLastBackup(records, useCurrentDate(), formatters);

  return (
    <Card variant="hero" style={styles.card}>
      <View accessible aria-label={`Last backup: ${lastBackupText}`}>
        <Text variant="secondary" color="onHeroMuted">
          Last backup
        </Text>
        <Text variant="display" color="onHero">
          {lastBackupText}
        </Text>
      </View>
      <Text variant="secondary" color="onHeroMuted">
        {formatBackupCoverage(records, formatters)}
      </Text>
      <Button
        label="Back up now"
        icon={ShieldCheck}
        variant="hero"
        onPress={onBackUp}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs },
  button: { marginTop: SPACING.md },
});
