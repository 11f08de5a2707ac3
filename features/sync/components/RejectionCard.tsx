import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, confirmAction, IconTile, showToast, Typography } from '@/components/ui';
import { useWrite } from '@/hooks';

import { dismissRejection, type Rejection } from '../data/detailQueries';

export function RejectionCard({ id, record, reason, lines }: Rejection) {
  const { t } = useTranslation();
  const write = useWrite();
  const content = lines.join('\n');

  async function copyContent() {
    if (await setStringAsync(content))
      showToast({ message: t('sync.rejection.copied'), tone: 'success' });
  }

  async function confirmDismissal() {
    const isConfirmed = await confirmAction({
      title: t('sync.rejection.confirmTitle'),
      message: t('sync.rejection.confirmMessage'),
      confirmLabel: t('sync.rejection.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await write((transaction) => dismissRejection(transaction, id));
  }

  return (
    <Card borderTone="danger" className="gap-2 pb-1">
      <View className="flex-row items-center gap-3">
        <IconTile icon={record.icon} tone="danger" />
        <View className="flex-1">
          <Typography variant="cardTitle">{record.title}</Typography>
          <Typography variant="metadata">{record.subtitle}</Typography>
        </View>
      </View>
      <Typography color="danger">{reason}</Typography>
      {content ? (
        <View className="rounded-xl bg-tint p-3">
          <Typography selectable>{content}</Typography>
        </View>
      ) : null}
      <View className="flex-row flex-wrap justify-end">
        {content ? (
          <Button
            variant="text"
            icon="copy-outline"
            label={t('sync.rejection.copy')}
            onPress={copyContent}
          />
        ) : null}
        <Button
          variant="text"
          icon="close"
          label={t('sync.rejection.dismiss')}
          onPress={confirmDismissal}
        />
      </View>
    </Card>
  );
}
