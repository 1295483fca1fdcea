import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SampleTag } from '../SampleTag';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

interface DetailHeadingProps {
  title: string;
  subtitle?: string;
  isSample?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The record's title at the top of a detail screen. */
export function DetailHeading({
  title,
  subtitle,
  isSample,
  leading,
  trailing,
}: DetailHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="title" style={styles.text}>
            {title}
          </Text>
          {trailing}
        </View>
        <View style={styles.subtitleLine}>
          {Boolean(subtitle) && (
            <Text color="textMuted" style={styles.text}>
              {subtitle}
            </Text>
          )}
          {isSample && <SampleTag />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
