import type { LinkingOptions } from '@react-navigation/native';

import type { RouteParameterList } from '@/services/navigation';

import { routes } from './routes';

export const linking: LinkingOptions<RouteParameterList> = {
  prefixes: ['palier://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Properties: 'properties',
          Contacts: 'contacts',
          Templates: 'templates',
          Team: 'team',
        },
      },
      ...Object.fromEntries(routes.map(({ name, path }) => [name, path])),
    },
  },
};
