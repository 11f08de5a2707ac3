import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { useDeleteWithUndo, usePermissions } from '@/hooks';
import type { Media } from '@/services/database';

import { MoveMediaSheet } from './MoveMediaSheet';

type Props = { media: Media; onAnnotate?: () => void };

export function ViewerActions({ media, onAnnotate }: Props) {
  const { t } = useTranslation();
  const { canDelete } = usePermissions();
  const deleteWithUndo = useDeleteWithUndo();
  const [isMoving, setIsMoving] = useState(false);
  return (
    <View className="flex-row items-center gap-2">
      {canDelete(media) && (
        <IconButton
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => deleteWithUndo('media', media.id, t(`media.viewer.deleted.${media.kind}`))}
        />
      )}
      {media.roomId && (
        <Button
          variant="outline"
          isCompact
          icon="swap-horizontal"
          label={t('media.viewer.move')}
          className="flex-1"
          onPress={() => setIsMoving(true)}
        />
      )}
      {onAnnotate && (
        <Button
          isCompact
          icon="brush-outline"
          label={t('media.viewer.annotate')}
          className="flex-1"
          onPress={onAnnotate}
        />
      )}
      {isMoving && <MoveMediaSheet media={media} onClose={() => setIsMoving(false)} />}
    </View>
  );
}
