import type { RouteDefinition } from '@/services/navigation';

import { ContactDetailScreen } from './screens/ContactDetailScreen';
import { ContactEditScreen } from './screens/ContactEditScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    ContactDetail: { contactId: string };
    ContactEdit: { contactId?: string } | undefined;
  }
}

export const contactsRoutes: RouteDefinition[] = [
  { name: 'ContactEdit', getComponent: () => ContactEditScreen, path: 'contacts/edit' },
  { name: 'ContactDetail', getComponent: () => ContactDetailScreen, path: 'contacts/:contactId' },
];
