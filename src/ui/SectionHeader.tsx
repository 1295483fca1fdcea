import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_TARGET, SPACING } from './theme/metrics';

export interface SectionHeaderProps {
  title: string;
  /** Muted text after the title, such as a count or a date. */
  detail?: string;
  /** A string, or controls such as TextButton. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, detail, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>
        {typeof trailing === 'string' ? (
          <Text variant="secondary" color="textMuted" isTabular>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
  },
  titleLine: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  trailing: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
