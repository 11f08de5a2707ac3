import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each feature adds its screens to this interface, in its `routes.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RouteParameters {}

export type RouteName = keyof RouteParameters;
export type RouteParameterList = { [Name in RouteName]: RouteParameters[Name] };
export type RootNavigation = NativeStackNavigationProp<RouteParameterList>;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParameterList, Name>;

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    /** On a phone, a screen's modules load when it first opens, not at launch. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    /** The address on the web and in links, such as `reports/:reportId`. */
    path: string;
    options?: NativeStackNavigationOptions;
  };
}[RouteName];

export function useRootNavigation(): RootNavigation {
  return useNavigation() as RootNavigation;
}
