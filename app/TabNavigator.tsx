import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { usePalette } from '@/context';
import { ContactsScreen } from '@/features/contacts';
import { PropertiesScreen } from '@/features/properties';
import { HomeScreen } from '@/features/reports';
import { TeamScreen } from '@/features/team';
import { TemplatesScreen } from '@/features/templates';
import { useIsWideLayout } from '@/hooks';

const tabs = [
  { name: 'Home', component: HomeScreen, labelKey: 'home', icon: 'home' },
  { name: 'Properties', component: PropertiesScreen, labelKey: 'properties', icon: 'business' },
  { name: 'Contacts', component: ContactsScreen, labelKey: 'contacts', icon: 'people' },
  { name: 'Templates', component: TemplatesScreen, labelKey: 'templates', icon: 'albums' },
  { name: 'Team', component: TeamScreen, labelKey: 'team', icon: 'briefcase' },
] as const;

type TabParameterList = Record<(typeof tabs)[number]['name'], undefined>;

declare module '@/services/navigation' {
  interface RouteParameters {
    Tabs: NavigatorScreenParams<TabParameterList> | undefined;
  }
}

const TAB_BAR_HEIGHT = 58;
const Tabs = createBottomTabNavigator<TabParameterList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const layoutOptions: BottomTabNavigationOptions = useIsWideLayout()
    ? {
        tabBarPosition: 'left',
        tabBarVariant: 'material',
        tabBarActiveBackgroundColor: palette.tint,
      }
    : {
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarItemStyle: { marginHorizontal: -4 },
      };

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        ...layoutOptions,
      }}
    >
      {tabs.map(({ name, component, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
