import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Fragment } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { hideToast, OverlayProvider } from '@/components/ui';
import { closeDialog } from '@/components/ui/dialog';
import { WorkspaceProvider } from '@/context';

const Stack = createNativeStackNavigator();

/**
 * Renders `component` above an empty `Tabs` screen. `navigationActions` collects the actions
 * that name another screen, such as `{ type: 'NAVIGATE', payload: { name, params } }`.
 */
export function renderScreen(component, { workspace, params = {}, wrapper: Wrapper = Fragment }) {
  const navigation = createNavigationContainerRef();
  const navigationActions = [];
  hideToast();
  closeDialog();
  render(
    <GestureHandlerRootView>
      <WorkspaceProvider workspace={workspace}>
        <Wrapper>
          <NavigationContainer
            ref={navigation}
            initialState={{ routes: [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params }] }}
            onUnhandledAction={(action) => navigationActions.push(action)}
          >
            <OverlayProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs">{() => <View />}</Stack.Screen>
                <Stack.Screen name="ScreenUnderTest" component={component} />
              </Stack.Navigator>
            </OverlayProvider>
          </NavigationContainer>
        </Wrapper>
      </WorkspaceProvider>
    </GestureHandlerRootView>,
  );
  return { navigation, navigationActions };
}
