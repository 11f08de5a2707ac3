import { useTranslation } from 'react-i18next';

import { ListRow, SectionHeader } from '@/components/ui';
import { useLanguage } from '@/hooks';
import documentLabels from '@/services/api/generated/documentLabels.json';
import { useRootNavigation } from '@/services/navigation';

import type { EditorSectionProps } from './types';

export function ReportLinks({ report, selectedStep, onOpenStep }: EditorSectionProps) {
  const { t } = useTranslation();
  const labels = documentLabels[useLanguage()];
  const navigation = useRootNavigation();
  const { smokeDetectorStatus } = report;
  return (
    <>
      <SectionHeader title={t('inspection.editor.report')} />
      <ListRow
        icon="radio-outline"
        title={t('inspection.remarks.smokeDetector')}
        subtitle={
          smokeDetectorStatus
            ? labels.smokeDetector[smokeDetectorStatus]
            : t('inspection.editor.toCheck')
        }
        onPress={() => onOpenStep({ type: 'remarks' })}
      />
      {report.type === 'move_out' && (
        <ListRow
          icon="git-compare-outline"
          title={t('inspection.steps.changes')}
          subtitle={t('inspection.editor.changesHint')}
          isSelected={selectedStep?.type === 'changes'}
          onPress={() => onOpenStep({ type: 'changes' })}
        />
      )}
      <ListRow
        icon="images-outline"
        title={t('media.gallery.title')}
        subtitle={t('inspection.editor.galleryHint')}
        onPress={() => navigation.navigate('Gallery', { reportId: report.id })}
      />
      {report.status === 'draft' && (
        <ListRow
          icon="people-outline"
          title={t('inspection.editor.details')}
          subtitle={t('inspection.editor.detailsHint')}
          onPress={() => navigation.navigate('ReportDetails', { reportId: report.id })}
        />
      )}
      <ListRow
        icon="document-text-outline"
        title={t('inspection.editor.preview')}
        subtitle={t('inspection.editor.previewHint')}
        onPress={() => onOpenStep({ type: 'review' })}
      />
    </>
  );
}
