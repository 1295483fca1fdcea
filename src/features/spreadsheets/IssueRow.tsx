import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowResult } from '../../domain/csv/rowResults';
import { joinDetails } from '../../domain/text';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

import { PreviewIcon } from './PreviewIcon';

/** Shows every issue of a row in full, whereas a ListRow truncates after two lines. */
export function IssueRow({ result }: { result: RowResult<unknown> }): ReactNode {
  const { rowNumber, label, status, issues } = result;
  const isSkipped = status === 'skipped';
  return (
    <View accessible style={styles.row}>
      <PreviewIcon icon={isSkipped ? Ban : TriangleAlert} tone={isSkipped ? 'red' : 'amber'} />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {joinDetails(`Row ${rowNumber}`, label)}
        </Text>
        {issues.map((issue, index) => (
          <Text key={index} variant="secondary" color="textMuted">
            {issue}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
