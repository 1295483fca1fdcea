import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { useAnnouncement } from '../useAnnouncement';

export function FieldErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  icon: { paddingTop: SPACING.xxs },
  message: { flex: 1 },
});
