import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { createStylesHook } from '../../ui/theme/useTheme';

interface PrivacyCoverProps {
  title: string;
  message?: string;
  /** A button at the bottom of the screen. */
  children?: ReactNode;
}

/** An opaque layer over the whole app. It has no transition, which would show the records. */
export function PrivacyCover({ title, message, children }: PrivacyCoverProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingBottom: bottom + SPACING.xxl };
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, insetStyle]}>
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.outerDisc}>
          <View style={styles.innerDisc}>
            <Icon icon={Lock} size={34} color="onHeroAccent" />
          </View>
        </View>
        <Text role="heading" variant="title" color="onHero" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="onHeroMuted" style={styles.text}>
            {message}
          </Text>
        )}
      </ScrollView>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: { paddingHorizontal: SPACING.xxl, backgroundColor: colors.hero },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.lg,
  },
  outerDisc: {
    marginBottom: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.full,
    backgroundColor: colors.heroMuted,
  },
  innerDisc: { padding: SPACING.xxl, borderRadius: RADII.full, backgroundColor: colors.heroAccent },
  text: { textAlign: 'center' },
}));
