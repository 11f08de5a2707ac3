import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Typography } from '@/components/ui';
import { usePalette } from '@/context';
import { ContactsScreen } from '@/features/contacts';
import { PropertiesScreen } from '@/features/properties';
import { HomeScreen } from '@/features/reports';
import { TeamScreen } from '@/features/team';
import { TemplatesScreen } from '@/features/templates';
import { useIsWideLayout } from '@/hooks';

const tabs = [
  { name: 'Home', getComponent: () => HomeScreen, labelKey: 'home', icon: 'home' },
  {
    name: 'Properties',
    getComponent: () => PropertiesScreen,
    labelKey: 'properties',
    icon: 'business',
  },
  { name: 'Contacts', getComponent: () => ContactsScreen, labelKey: 'contacts', icon: 'people' },
  { name: 'Templates', getComponent: () => TemplatesScreen, labelKey: 'templates', icon: 'albums' },
  { name: 'Team', getComponent: () => TeamScreen, labelKey: 'team', icon: 'briefcase' },
] as const;

type TabParameterList = Record<(typeof tabs)[number]['name'], undefined>;

declare module '@/services/navigation' {
  interface RouteParameters {
    Tabs: NavigatorScreenParams<TabParameterList> | undefined;
  }
}

const TAB_BAR_HEIGHT = 60;
const Tabs = createBottomTabNavigator<TabParameterList>();

function TabLabel({ focused, children }: { focused: boolean; children: string }) {
  return (
    <Typography
      variant="badge"
      color={focused ? 'accent' : 'secondary'}
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </Typography>
  );
}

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
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      };

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: TabLabel,
        ...layoutOptions,
      }}
    >
      {tabs.map(({ name, getComponent, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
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
