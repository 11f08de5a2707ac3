import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  IconButton,
  Screen,
  ScreenHeader,
  Typography,
} from '@/components/ui';
import { useDeleteAndGoBack, usePermissions } from '@/hooks';
import type { RoomTemplate } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

type Props = { template: RoomTemplate; variant: 'screen' | 'pane' };

export function TemplateDetail({ template, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteAndGoBack = useDeleteAndGoBack(variant);
  const { isOwner } = usePermissions();
  const templateId = template.id;

  return (
    <Screen
      header={
        <ScreenHeader
          variant={variant}
          title={template.name}
          subtitle={t('reports.itemCount', { count: template.defaultItems.length })}
          trailing={
            isOwner && (
              <IconButton
                icon="create-outline"
                label={t('templates.edit')}
                onPress={() => navigation.navigate('TemplateEdit', { templateId })}
              />
            )
          }
        />
      }
    >
      {!isOwner && <Banner icon="lock-closed-outline" message={t('templates.ownerOnly')} />}
      <Card role="list" className="py-1">
        {template.defaultItems.map((name, index) => (
          <View
            key={index}
            role="listitem"
            className={`min-h-11 justify-center py-2 ${index > 0 ? 'border-t border-border' : ''}`}
          >
            <Typography>{name}</Typography>
          </View>
        ))}
      </Card>
      {isOwner && (
        <>
          <Button
            isCompact
            variant="outline"
            icon="copy-outline"
            label={t('templates.copy')}
            onPress={() => navigation.navigate('TemplateEdit', { sourceId: templateId })}
          />
          <Button
            isCompact
            variant="danger"
            icon="trash-outline"
            label={t('templates.delete')}
            onPress={() => deleteAndGoBack('room_template', templateId, t('templates.deleted'))}
          />
        </>
      )}
    </Screen>
  );
}
