import { MissingRecordScreen } from '@/components/ui';
import { useRecord } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { TemplateDetail } from '../components/TemplateDetail';

export function TemplateDetailScreen({ route }: ScreenProps<'TemplateDetail'>) {
  const template = useRecord('room_template', route.params.templateId);
  if (!template) return <MissingRecordScreen record={template} />;
  return <TemplateDetail variant="screen" template={template} />;
}
