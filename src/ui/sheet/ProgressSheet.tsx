import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { doNothing } from 'remeda';

import type { Progress } from '../../domain/batches';
import { Card } from '../Card';
import { useFormatters } from '../FormattersContext';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

import { Sheet } from './Sheet';

interface ProgressSheetProps {
  title: string;
  /** Null until the total is known. */
  progress: Progress | null;
}

/** Blocks the screen during long work. The user cannot close it. */
export function ProgressSheet({ title, progress }: ProgressSheetProps): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { completedCount, totalCount } = progress ?? { completedCount: 0, totalCount: 0 };

  return (
    <Sheet
      title={title}
      subtitle="Keep the app open until this finishes."
      isLocked
      onClose={doNothing()}
    >
      <Card style={styles.card}>
        <View style={styles.countLine}>
          <Text weight="semibold" isTabular style={styles.count}>
            {totalCount > 0
              ? `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`
              : 'Getting ready…'}
          </Text>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
        <ProgressBar
          fraction={totalCount > 0 ? completedCount / totalCount : 0}
          accessibilityLabel={title}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  countLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { flex: 1 },
});
