import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CardList,
  EmptyState,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
  ScreenHeader,
  showToast,
} from '@/components/ui';
import { useWorkspace } from '@/context';
import { downloadIssuedPdf } from '@/features/issuing';
import { useLiveQuery } from '@/hooks';
import { formatByteCount, formatShortDate, joinDetails } from '@/utils/format';

import { type IssuedDocumentRow, listIssuedDocuments } from '../data/issuedDocuments';

export function IssuedDocumentsScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const documents = useLiveQuery(['issuedDocumentList'], listIssuedDocuments);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const saving = useMutation({
    mutationFn: (row: IssuedDocumentRow) => downloadIssuedPdf(workspace, row),
    onSuccess: (isSaved, row) => isSaved && setSavedIds((ids) => [...ids, row.id]),
    onError: () => showToast({ tone: 'danger', message: t('settings.documents.failed') }),
  });

  return (
    <Screen
      width="form"
      isScrollable={false}
      header={<ScreenHeader title={t('settings.documents.title')} />}
    >
      {!documents && <LoadingState />}
      {documents?.length === 0 && (
        <View className="flex-1 p-4">
          <EmptyState
            icon="document-outline"
            title={t('settings.documents.emptyTitle')}
            message={t('settings.documents.emptyMessage')}
          />
        </View>
      )}
      {documents?.length ? (
        <CardList
          data={documents}
          renderItem={({ item }) => (
            <ListRow
              icon={savedIds.includes(item.id) ? 'checkmark-circle' : 'document-text-outline'}
              title={item.address}
              subtitle={joinDetails(
                t(`reports.type.${item.reportType}`),
                formatShortDate(item.issuedAt),
                savedIds.includes(item.id)
                  ? t('settings.documents.saved')
                  : formatByteCount(item.byteCount),
              )}
              actions={
                <IconButton
                  variant="plain"
                  icon="download-outline"
                  label={t('settings.documents.download', { address: item.address })}
                  isDisabled={saving.isPending}
                  onPress={() => saving.mutate(item)}
                />
              }
            />
          )}
        />
      ) : null}
    </Screen>
  );
}
