import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SampleTag } from './SampleTag';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ListRowProps {
  /** A string, or nested Text elements. */
  title: ReactNode;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  isSample?: boolean;
  leading?: ReactNode;
  /** A badge or an amount. It follows the text, or moves below it in a narrow layout. */
  summary?: ReactNode;
  trailing?: ReactNode;
  /** Controls are siblings of the row's own button, so that a screen reader reaches each. */
  leadingControl?: ReactNode;
  trailingControls?: ReactNode;
  /** By default, a screen reader reads all of the row's text. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  isSample,
  leading,
  summary,
  trailing,
  leadingControl,
  trailingControls,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const maxLineCount = Math.round(2 * useFontScale());
  const mainStyle = [
    styles.main,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControls) && styles.beforeControls,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="semibold" numberOfLines={maxLineCount} style={styles.title}>
            {title}
          </Text>
          {isSample && <SampleTag />}
        </View>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
        {isNarrow && Boolean(summary) && <View style={styles.stackedSummary}>{summary}</View>}
      </View>
      {!isNarrow && summary}
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {Boolean(leadingControl) && <View style={styles.leadingControl}>{leadingControl}</View>}
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {Boolean(trailingControls) && <View style={styles.trailingControls}>{trailingControls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  afterControl: { paddingLeft: SPACING.xxs },
  beforeControls: { paddingRight: SPACING.sm },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  stackedSummary: { alignItems: 'flex-start', paddingTop: SPACING.xs },
  leadingControl: { paddingLeft: 6 },
  trailingControls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.md,
  },
});
