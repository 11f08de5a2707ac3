import type { RouteDefinition } from '@/services/navigation';

import { TemplateDetailScreen } from './screens/TemplateDetailScreen';
import { TemplateEditScreen } from './screens/TemplateEditScreen';

declare module '@/services/navigation' {
  interface RouteParameters {
    TemplateDetail: { templateId: string };
    /** `sourceId` starts a new template as a copy. */
    TemplateEdit: { templateId?: string; sourceId?: string } | undefined;
  }
}

export const templatesRoutes: RouteDefinition[] = [
  { name: 'TemplateEdit', getComponent: () => TemplateEditScreen, path: 'templates/edit' },
  {
    name: 'TemplateDetail',
    getComponent: () => TemplateDetailScreen,
    path: 'templates/:templateId',
  },
];
