import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, LoadingState } from '@/components/ui';

import type { ReportDocument } from '../domain/renderDocument';
import { usePreviewHtml } from '../hooks/usePreviewHtml';
import { HtmlView } from './HtmlView';

/** The whole document, scrollable. */
export function DocumentView({ document }: { document: ReportDocument }) {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <DocumentAttempt
      key={attemptCount}
      document={document}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

function DocumentAttempt({ document, onRetry }: { document: ReportDocument; onRetry: () => void }) {
  const { t } = useTranslation();
  const preview = usePreviewHtml(document, 'whole');
  if (!preview) return <LoadingState message={t('signing.document.loading')} />;
  return (
    <View className="flex-1">
      {preview.missingImageCount > 0 && (
        <View className="px-4 pb-3">
          <Banner
            icon="cloud-offline-outline"
            message={t('signing.document.missingImages', { count: preview.missingImageCount })}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        </View>
      )}
      <View className="flex-1 border-t border-border bg-paper">
        <HtmlView html={preview.html} title={t('signing.document.title')} />
      </View>
    </View>
  );
}
