import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RouteParameterList } from '@/services/navigation';

import { ScreenRecoveryBoundary } from './RecoveryBoundary';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RouteParameterList>();

export function RootNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ children }) => <ScreenRecoveryBoundary>{children}</ScreenRecoveryBoundary>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {routes.map(({ name, getComponent, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
