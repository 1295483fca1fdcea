import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { entries } from 'remeda';

import { useHasLoaded } from '../data/hooks';
import type { RouteName, StackParamList, TabRootName } from '../navigation/routes';
import { TAB_BAR_HEIGHT } from '../ui/theme/metrics';

import { LoadingScreen } from './LoadingScreen';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackParamList>();

function LoadStageGate({
  routeName,
  children,
}: PropsWithChildren<{ routeName: RouteName }>): ReactNode {
  const hasLoaded = useHasLoaded(SCREENS[routeName].requiredStage ?? 'history');
  return hasLoaded ? children : <LoadingScreen routeName={routeName} />;
}

/** Every tab renders this stack, so any screen can open any other without leaving its tab. */
export function TabStack({ initialRouteName }: { initialRouteName: TabRootName }): ReactNode {
  const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { paddingBottom: SCREENS[route.name].isEditor ? 0 : tabBarHeight },
      })}
      screenLayout={({ route, children }) => (
        <LoadStageGate routeName={route.name}>{children}</LoadStageGate>
      )}
    >
      {entries(SCREENS).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
