import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, Card, confirmDiscard, IconTile, Typography } from '@/components/ui';
import { usePalette } from '@/context';
import { useWrite } from '@/hooks';

import { deleteRequests, updateRequest } from '../data/requests';
import type { UnansweredRequest } from '../domain/proposals';
import { useSaveTranscript } from '../hooks/useSaveTranscript';

export const requestAppearances = {
  queued: { icon: 'sparkles-outline', tone: 'accent' },
  deferred: { icon: 'cloud-offline-outline', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  empty: { icon: 'search-outline', tone: 'accent' },
} as const;

/** A request without proposals, with what the inspector can do about it. */
export function RequestCard({ request }: { request: UnansweredRequest }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const write = useWrite();
  const { saveRequestAsRemark } = useSaveTranscript();
  const { id, status, transcript } = request;

  async function removeRequest() {
    const isConfirmed = !transcript || (await confirmDiscard());
    if (isConfirmed) await write((transaction) => deleteRequests(transaction, [id]));
  }

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile {...requestAppearances[status]} />
        <View role={status === 'failed' ? 'alert' : 'status'} className="flex-1">
          <Typography variant="cardTitle">{t(`analysis.request.${status}.title`)}</Typography>
          <Typography variant="metadata">{t(`analysis.request.${status}.hint`)}</Typography>
        </View>
        {status === 'queued' && <ActivityIndicator aria-hidden color={palette.accent} />}
      </View>
      {transcript ? (
        <Typography className="rounded-input bg-background p-3">{transcript}</Typography>
      ) : null}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="text" label={t('analysis.request.remove')} onPress={removeRequest} />
        {status === 'failed' && (
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() =>
              write((transaction) => updateRequest(transaction, id, { status: 'queued' }))
            }
          />
        )}
        {transcript ? (
          <Button
            variant="outline"
            isCompact
            label={t('analysis.saveAsRemark')}
            onPress={() => saveRequestAsRemark(request)}
          />
        ) : null}
      </View>
    </Card>
  );
}
