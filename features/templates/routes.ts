import type { RouteDefinition } from '@/services/navigation';

declare module '@/services/navigation' {
  interface RouteParameters {
    TemplateEdit: { templateId?: string } | undefined;
  }
}

export const templatesRoutes: RouteDefinition[] = [];
