import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { AnalysisButtons } from '@/features/analysis';
import type { Item } from '@/services/database';

import { planBulkAction } from '../../domain/itemChanges';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useItemEdits } from '../../hooks/useItemEdits';
import { ContinueButton } from '../step/ContinueButton';
import type { StepViewProps } from '../step/types';

type Props = Omit<StepViewProps, 'variant'> & {
  roomId: string;
  items: Item[];
  onAddItem: () => void;
};

export function RoomFooter({ report, roomId, items, onAddItem, onOpenStep }: Props) {
  const { t } = useTranslation();
  const { applyWithUndo } = useItemEdits(roomId);
  const isNarrow = useIsNarrowLayout();
  const isDraft = report.status === 'draft';
  const bulkAction = isDraft ? planBulkAction(items) : null;
  return (
    <>
      {isDraft && (
        <View className="flex-row flex-wrap gap-2">
          <AnalysisButtons roomId={roomId} />
          {isNarrow ? (
            <IconButton icon="add" label={t('inspection.addItem.title')} onPress={onAddItem} />
          ) : (
            <Button
              isCompact
              variant="outline"
              className="grow"
              icon="add"
              label={t('common.add')}
              accessibilityLabel={t('inspection.addItem.title')}
              onPress={onAddItem}
            />
          )}
        </View>
      )}
      {bulkAction ? (
        <Button
          icon="checkmark-done"
          label={t(`inspection.bulk.${bulkAction.type}.action`, {
            count: bulkAction.changes.length,
          })}
          onPress={() =>
            applyWithUndo(
              (storedItems) => {
                const storedAction = planBulkAction(storedItems);
                return storedAction?.type === bulkAction.type ? storedAction.changes : [];
              },
              (count) => t(`inspection.bulk.${bulkAction.type}.done`, { count }),
            )
          }
        />
      ) : (
        <ContinueButton
          report={report}
          currentStep={{ type: 'room', roomId }}
          onOpenStep={onOpenStep}
        />
      )}
    </>
  );
}
