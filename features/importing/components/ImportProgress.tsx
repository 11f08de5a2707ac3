import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { usePalette } from '@/context';
import { useWrite } from '@/hooks';
import type { Report } from '@/services/database';
import type { ReportImport } from '@/services/database/schema/importing';
import { useRootNavigation } from '@/services/navigation';
import { formatByteCount } from '@/utils/format';

import { deleteImport, updateImport } from '../data/imports';
import { toImportErrorCode } from '../domain/errors';
import { usePdfPicker } from '../hooks/usePdfPicker';

type Props = { report: Report; subtitle: string; reportImport: ReportImport | null };

/** Everything before the review: choosing a file, waiting for the server, and failure. */
export function ImportProgress({ report, subtitle, reportImport }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const palette = usePalette();
  const write = useWrite();
  const { pickPdf, isStoring, errorCode: pickerErrorCode } = usePdfPicker(report.id);
  const failedImport = reportImport?.status === 'failed' ? reportImport : null;
  const waitingImport = failedImport ? null : reportImport;
  const errorCode = pickerErrorCode ?? (failedImport && toImportErrorCode(failedImport.errorCode));

  const removeImport = () => write((transaction) => deleteImport(transaction, report.id));
  const retryImport = (id: string) =>
    write((transaction) => updateImport(transaction, id, { status: 'queued', errorCode: null }));

  async function continueManually() {
    if ((await removeImport()).isSaved) navigation.popTo('ReportEditor', { reportId: report.id });
  }

  const header = <ScreenHeader title={t('importing.title')} subtitle={subtitle} />;

  if (waitingImport) {
    const status = waitingImport.status === 'deferred' ? 'deferred' : 'queued';
    const openEditor = () => navigation.popTo('ReportEditor', { reportId: report.id });
    return (
      <Screen
        width="form"
        header={header}
        footer={
          <Button variant="outline" label={t('importing.continueVisit')} onPress={openEditor} />
        }
      >
        <ListRow
          icon="document-text-outline"
          title={waitingImport.fileName}
          subtitle={formatByteCount(waitingImport.byteCount)}
          actions={
            <IconButton
              variant="plain"
              icon="close"
              label={t('importing.cancel')}
              onPress={removeImport}
            />
          }
        />
        <EmptyState
          icon={status === 'deferred' ? 'cloud-offline-outline' : 'scan-outline'}
          title={t(`importing.status.${status}`)}
          message={t(`importing.waiting.${status}`)}
        >
          {status === 'queued' && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={palette.accent}
              className="mt-3"
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      width="form"
      header={header}
      footer={
        <>
          <Button
            icon="folder-open-outline"
            label={t(errorCode ? 'importing.pickAnother' : 'importing.pick')}
            isLoading={isStoring}
            onPress={pickPdf}
          />
          <Button
            variant="text"
            label={t('importing.continueManually')}
            onPress={continueManually}
          />
        </>
      }
    >
      {errorCode && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t(`importing.error.${errorCode}.title`)}
          message={t(`importing.error.${errorCode}.message`)}
          action={
            failedImport && errorCode === 'unavailable'
              ? { label: t('common.retry'), onPress: () => retryImport(failedImport.id) }
              : undefined
          }
        />
      )}
      <EmptyState
        icon="document-text-outline"
        title={t(`importing.intro.${report.type}.title`)}
        message={t(`importing.intro.${report.type}.message`)}
      />
    </Screen>
  );
}
