import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';
import { useToastClearance } from '../toast/useToastClearance';

interface ScreenFooterProps extends PropsWithChildren {
  onHeightChange?: (height: number) => void;
}

/** The bottom bar of a screen that hides the tab bar. It stays above the keyboard. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height - bottom);

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          setHeight(layout.height);
          onHeightChange?.(layout.height);
        }}
        style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
