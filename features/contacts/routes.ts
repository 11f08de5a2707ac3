import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    ContactDetail: { contactId: string };
    ContactEdit: { contactId?: string } | undefined;
  }
}

export const contactsRoutes: RouteDefinition[] = [];
