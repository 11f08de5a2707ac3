import { useTranslation } from 'react-i18next';

import { MissingRecordScreen, Screen, ScreenHeader } from '@/components/ui';
import type { ScreenProps } from '@/services/navigation';

import { DocumentView } from '../components/DocumentView';
import { useReportDocument } from '../hooks/useReportDocument';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { t } = useTranslation();
  const document = useReportDocument(route.params.reportId);
  if (!document) return <MissingRecordScreen record={document} />;
  return (
    <Screen
      isScrollable={false}
      width="full"
      header={
        <ScreenHeader
          title={t('signing.document.title')}
          subtitle={document.snapshot.property.addressLine1}
        />
      }
    >
      <DocumentView document={document} />
    </Screen>
  );
}
