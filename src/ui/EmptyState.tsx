import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from './Illustration';
import { Text } from './Text';
import type { ToneName } from './theme/colors';
import { SPACING } from './theme/metrics';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'teal',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        <Text color="textMuted" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  texts: { alignSelf: 'stretch', gap: 6 },
  centered: { textAlign: 'center' },
});
