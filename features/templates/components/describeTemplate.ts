import type { RowDescription } from '@/components/DirectoryScreen';
import { i18n } from '@/config/i18n';
import { getRoomIcon } from '@/features/catalog';
import type { RoomTemplate } from '@/services/database';

export function describeTemplate(template: RoomTemplate): RowDescription {
  return {
    icon: getRoomIcon(template.roomType),
    title: template.name,
    subtitle: i18n.t('reports.itemCount', { count: template.defaultItems.length }),
  };
}
