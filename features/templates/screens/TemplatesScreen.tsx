import { useTranslation } from 'react-i18next';

import { DirectoryScreen } from '@/components/DirectoryScreen';
import { usePullToRefresh } from '@/features/reports';
import { usePermissions } from '@/hooks';
import { useRootNavigation } from '@/services/navigation';

import { describeTemplate } from '../components/describeTemplate';
import { TemplateDetail } from '../components/TemplateDetail';
import { getTemplateName, useTemplates } from '../hooks/useTemplates';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isOwner } = usePermissions();
  const addAction = {
    label: t('templates.new'),
    onPress: () => navigation.navigate('TemplateEdit'),
  };
  return (
    <DirectoryScreen
      title={t('common.tabs.templates')}
      searchLabel={t('templates.name')}
      emptyState={{
        icon: 'albums-outline',
        title: t('templates.emptyTitle'),
        message: t(isOwner ? 'templates.emptyMessage' : 'templates.ownerOnly'),
      }}
      addAction={isOwner ? addAction : undefined}
      rows={useTemplates()}
      pullToRefresh={usePullToRefresh()}
      getSearchText={getTemplateName}
      describeRow={describeTemplate}
      onOpenRow={({ id }) => navigation.navigate('TemplateDetail', { templateId: id })}
      renderDetail={(template) => <TemplateDetail variant="pane" template={template} />}
    />
  );
}
