import { authRoutes } from '@/features/auth';
import { contactsRoutes } from '@/features/contacts';
import { importingRoutes } from '@/features/importing';
import { inspectionRoutes } from '@/features/inspection';
import { issuingRoutes } from '@/features/issuing';
import { mediaRoutes } from '@/features/media';
import { preparationRoutes } from '@/features/preparation';
import { propertiesRoutes } from '@/features/properties';
import { settingsRoutes } from '@/features/settings';
import { signingRoutes } from '@/features/signing';
import { syncRoutes } from '@/features/sync';
import { teamRoutes } from '@/features/team';
import { templatesRoutes } from '@/features/templates';

export const routes = [
  ...authRoutes,
  ...contactsRoutes,
  ...importingRoutes,
  ...inspectionRoutes,
  ...issuingRoutes,
  ...mediaRoutes,
  ...preparationRoutes,
  ...propertiesRoutes,
  ...settingsRoutes,
  ...signingRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...templatesRoutes,
];
