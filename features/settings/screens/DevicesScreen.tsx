import { useTranslation } from 'react-i18next';

import {
  Badge,
  confirmAction,
  IconButton,
  ListRow,
  Screen,
  ScreenHeader,
  Typography,
} from '@/components/ui';
import { AccountQueryState, useAccountAction, useAccountQuery } from '@/features/auth';
import { api, type Schemas } from '@/services/api';
import { formatShortDate } from '@/utils/format';

type DeviceSession = Schemas['DeviceSessionSummary'];

function DeviceRow({ device }: { device: DeviceSession }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAccountAction();
  const name = device.deviceName || t('settings.devices.unnamed');

  async function revokeSession() {
    const isConfirmed = await confirmAction({
      title: t('settings.devices.revokeTitle', { name }),
      message: t('settings.devices.revokeMessage'),
      confirmLabel: t('settings.devices.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) runAction(() => api.delete(`/account/sessions/${device.id}`));
  }

  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={t('settings.devices.lastActive', { date: formatShortDate(device.renewedAt) })}
      trailing={device.isCurrent && <Badge tone="success" label={t('settings.devices.current')} />}
      actions={
        !device.isCurrent && (
          <IconButton
            variant="plain"
            icon="log-out-outline"
            label={t('settings.devices.revoke', { name })}
            isDisabled={isPending}
            onPress={revokeSession}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useAccountQuery<DeviceSession[]>('/account/sessions');
  return (
    <Screen width="form" header={<ScreenHeader title={t('settings.devices.title')} />}>
      {query.data ? (
        <>
          <Typography color="secondary">{t('settings.devices.message')}</Typography>
          {query.data.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </>
      ) : (
        <AccountQueryState query={query} />
      )}
    </Screen>
  );
}
