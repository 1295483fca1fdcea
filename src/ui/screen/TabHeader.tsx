import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';

interface TabHeaderProps {
  title: string;
  /** The line above the title: a string, or a control. */
  overline: ReactNode;
  trailing?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, overline, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        {typeof overline === 'string' ? (
          <Text
            variant="secondary"
            weight="medium"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {overline}
          </Text>
        ) : (
          overline
        )}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
