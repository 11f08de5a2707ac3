import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, LoadingState, Touchable, Typography } from '@/components/ui';

import type { ReportDocument } from '../domain/renderDocument';
import { usePreviewHtml } from '../hooks/usePreviewHtml';
import { HtmlView } from './HtmlView';

type Props = { document: ReportDocument; onPress: () => void };

/** The first page, as a sheet of paper that opens the whole document. */
export function CoverPreview({ document, onPress }: Props) {
  const { t } = useTranslation();
  const preview = usePreviewHtml(document, 'cover');
  return (
    <Touchable
      aria-label={t('signing.review.openPreview')}
      aria-busy={!preview}
      onPress={onPress}
      className="min-h-[300px] grow rounded-card border border-border bg-card px-3 pt-3"
    >
      <View
        aria-hidden
        className="pointer-events-none flex-1 overflow-hidden rounded-lg border border-border bg-paper"
      >
        {preview ? (
          <HtmlView html={preview.html} title={t('signing.review.cover')} isInteractive={false} />
        ) : (
          <LoadingState />
        )}
      </View>
      <View className="min-h-11 flex-row items-center justify-center gap-2">
        <Icon name="expand-outline" size={18} />
        <Typography variant="cardTitle" color="accent" className="shrink">
          {t('signing.review.openPreview')}
        </Typography>
      </View>
    </Touchable>
  );
}
