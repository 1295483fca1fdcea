import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { StackNavigation } from '../../navigation/routes';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '../../ui/FloatingAddButton';
import { useFormatters } from '../../ui/FormattersContext';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { TabHeader } from '../../ui/screen/TabHeader';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_TARGET, SPACING } from '../../ui/theme/metrics';
import { FADE_TRANSITIONS } from '../../ui/theme/transitions';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';

const COMPACT_HEADER_HEIGHT = 52;
// From this offset on, the compact header covers what remains visible of the large one.
const COLLAPSE_SCROLL_OFFSET = 24;

interface TodayLayoutProps extends PropsWithChildren {
  /** Without it, there is no floating button. */
  onAddAppointment?: () => void;
}

/** Owns the scroll state, so that collapsing the header does not re-render `children`. */
export function TodayLayout({ onAddAppointment, children }: TodayLayoutProps): ReactNode {
  const styles = useStyles();
  const today = useCurrentDate();
  const { formatDate } = useFormatters();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <View style={styles.body}>
        {isCollapsed && (
          <Animated.View {...FADE_TRANSITIONS} style={styles.compactHeader}>
            <Text
              role="heading"
              weight="semibold"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.compactTitle}
            >
              Today
            </Text>
            <SearchButton variant="plain" />
          </Animated.View>
        )}
        <ScrollContent
          ref={scrollRef}
          contentContainerStyle={styles.content}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_SCROLL_OFFSET)
          }
        >
          <View aria-hidden={isCollapsed} style={styles.largeHeader}>
            <TabHeader
              title="Today"
              overline={formatDate(today, 'long')}
              trailing={<SearchButton variant="surface" />}
            />
          </View>
          {children}
        </ScrollContent>
      </View>
      {onAddAppointment && (
        <FloatingAddButton
          label="Add appointment"
          isLabelVisible={!isCollapsed}
          onPress={onAddAppointment}
        />
      )}
    </Screen>
  );
}

function SearchButton({ variant }: { variant: 'surface' | 'plain' }): ReactNode {
  const { navigate } = useNavigation<StackNavigation>();
  return (
    <IconButton
      icon={Search}
      variant={variant}
      accessibilityLabel="Search"
      onPress={() => navigate('Search')}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  body: { flex: 1 },
  // The floating button may overlap the last card's padding, so that Activity fits on one screen.
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE - SPACING.xxl },
  // TabHeader has its own padding, so these margins cancel the padding and gap of ScrollContent.
  largeHeader: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  compactHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: COMPACT_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.background,
  },
  compactTitle: { flex: 1, marginLeft: MIN_TOUCH_TARGET, textAlign: 'center' },
}));
