import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { zip } from 'remeda';

import type { RouteName } from '../navigation/routes';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../ui/theme/metrics';
import { FADE_TRANSITIONS } from '../ui/theme/transitions';
import { MAX_COMPACT_FONT_SCALE } from '../ui/theme/typography';
import { createStylesHook } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';

import { SCREENS } from './screens';
import { TABS } from './tabs';

function isEditorFocused(tabRoute: Route<string> | undefined): boolean {
  const routeName = tabRoute && (getFocusedRouteNameFromRoute(tabRoute) as RouteName | undefined);
  return routeName !== undefined && SCREENS[routeName].isEditor === true;
}

/** Overlays the screens, so that hiding it does not resize them during a transition. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  if (isEditorFocused(state.routes[state.index])) return null;

  function selectTab(route: Route<string>, isSelected: boolean): void {
    // On the selected tab, this event pops its stack or scrolls its list to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <Animated.View
      role="tablist"
      exiting={FADE_TRANSITIONS.exiting}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {zip(state.routes, TABS).map(([route, { label, icon }], index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            // React Native maps the tab role to no iOS trait.
            aria-valuetext={Platform.select({ ios: `tab, ${index + 1} of ${TABS.length}` })}
            isRepeatable
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={22} color={color} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 1 },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: tones.teal.soft },
  label: { fontSize: 11 },
}));
