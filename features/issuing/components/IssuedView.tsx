import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, IconTile, ListRow, showToast, Typography } from '@/components/ui';
import { useWorkspace } from '@/context';
import { getDocumentLabels } from '@/features/signing';
import { useLanguage } from '@/hooks';
import type { IssuedDocument } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';
import { formatByteCount, formatDateTime, formatLongDate, joinDetails } from '@/utils/format';

import { ChecksumMismatchError, downloadIssuedPdf, shareIssuedPdf } from '../data/issuedPdf';
import { useIssuedPdf } from '../hooks/useIssuedPdf';
import { FactRow } from './FactRow';
import { IssueLayout } from './IssueLayout';

function abbreviateChecksum(sha256: string): string {
  return `${sha256.slice(0, 4)} ${sha256.slice(4, 8)} … ${sha256.slice(-4)}`;
}

export function IssuedView({ document }: { document: IssuedDocument }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const workspace = useWorkspace();
  const language = useLanguage();
  const pdf = useIssuedPdf(document);
  const { reportId, timestampLevel, recipientCount } = document;

  const describeFailure = (error: Error) =>
    t(
      error instanceof ChecksumMismatchError
        ? 'issuing.issued.mismatch'
        : 'issuing.issued.unavailable',
    );
  const onError = (error: Error) => showToast({ message: describeFailure(error), tone: 'danger' });
  const sharing = useMutation({ mutationFn: () => shareIssuedPdf(workspace, document), onError });
  const downloading = useMutation({
    mutationFn: () => downloadIssuedPdf(workspace, document),
    onSuccess: (isSaved) =>
      isSaved && showToast({ message: t('issuing.issued.saved'), tone: 'success' }),
    onError,
  });

  return (
    <IssueLayout
      reportId={reportId}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            icon="download-outline"
            label={t('issuing.issued.download')}
            className="grow"
            isLoading={downloading.isPending}
            onPress={downloading.mutate}
          />
          <Button
            icon="share-outline"
            label={t('issuing.issued.share')}
            className="grow"
            isLoading={sharing.isPending}
            onPress={sharing.mutate}
          />
        </View>
      }
    >
      <View aria-live="polite" className="items-center gap-2 py-3">
        <IconTile isLarge icon="shield-checkmark" tone="success" />
        <Typography variant="tabTitle">{t('issuing.issued.title')}</Typography>
        <Typography variant="metadata" className="text-center">
          {joinDetails(
            t('issuing.issued.pageCount', { count: document.pageCount }),
            document.photoCount > 0 &&
              t('issuing.issued.photoCount', { count: document.photoCount }),
            formatByteCount(document.byteCount),
          )}
        </Typography>
      </View>
      {pdf.error && (
        <Banner
          tone={pdf.error instanceof ChecksumMismatchError ? 'danger' : 'accent'}
          message={describeFailure(pdf.error)}
          action={{ label: t('common.retry'), onPress: () => pdf.refetch() }}
        />
      )}
      <Card className="gap-3 p-4">
        <FactRow
          icon={timestampLevel === 'test' ? 'flask-outline' : 'time-outline'}
          tone={timestampLevel === 'test' ? 'warning' : 'accent'}
          title={getDocumentLabels(language).timestampLevel[timestampLevel]}
          detail={formatDateTime(document.issuedAt)}
        />
        <FactRow
          icon="finger-print-outline"
          isBusy={pdf.isFetching}
          title={t(pdf.isSuccess ? 'issuing.issued.checksumVerified' : 'issuing.issued.checksum')}
          detail={joinDetails('SHA-256', abbreviateChecksum(document.sha256))}
        />
        <FactRow
          icon="archive-outline"
          title={t(pdf.isSuccess ? 'issuing.issued.archivedAndOffline' : 'issuing.issued.archived')}
          detail={t('issuing.issued.retainUntil', { date: formatLongDate(document.retainUntil) })}
        />
        <FactRow
          icon="mail-outline"
          tone={recipientCount > 0 ? 'accent' : 'warning'}
          title={
            recipientCount > 0
              ? t('issuing.issued.sent', { count: recipientCount })
              : t('issuing.issued.notSent')
          }
          detail={t(
            recipientCount > 0 ? 'issuing.issued.sentDetail' : 'issuing.issued.notSentDetail',
          )}
        />
      </Card>
      <ListRow
        icon="document-text-outline"
        title={t('signing.sign.read')}
        onPress={() => navigation.navigate('Document', { reportId })}
      />
    </IssueLayout>
  );
}
