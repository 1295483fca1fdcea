import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonRows } from '../../ui/SkeletonRows';
import { Text } from '../../ui/Text';

interface AgendaBoundaryProps {
  hasMoreDays: boolean;
  /** Shown if there are no more days. */
  message: string;
}

/** The start or the end of the agenda's loaded days. */
export function AgendaBoundary({ hasMoreDays, message }: AgendaBoundaryProps): ReactNode {
  return (
    <View style={styles.boundary}>
      {hasMoreDays ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <Text variant="secondary" color="textMuted" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is fixed, because FlashList does not correct its offset when its header resizes.
  boundary: { height: 80, justifyContent: 'center' },
  message: { textAlign: 'center' },
});
