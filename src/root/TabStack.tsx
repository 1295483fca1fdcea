import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { entries } from 'remeda';

import { LoadingScreen } from './LoadingScreen';
import { SCREENS } from './screens';
import { useHasLoaded } from '../data/hooks';
import type { RouteName, StackParamList, TabRootName } from '../navigation/routes';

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
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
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
