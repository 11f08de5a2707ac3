import { useTranslation } from 'react-i18next';

import { AutosavedTextField } from '@/components/autosave';
import { Card, Checkbox, Typography } from '@/components/ui';
import { useRecord, useWrite } from '@/hooks';
import { updateRecord } from '@/services/database';

import type { SnapshotParty } from '../domain/snapshot';

type Props = { tenant: SnapshotParty; isErrorShown: boolean };

export function ForwardingAddressCard({ tenant, isErrorShown }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const party = useRecord('report_party', tenant.id);
  const isWithheld = tenant.isForwardingAddressWithheld;
  const isMissing = tenant.forwardingAddressText === '';
  const label = t('signing.review.forwarding.label', { name: tenant.fullName });
  return (
    <Card borderTone={isMissing ? 'danger' : 'neutral'} className="pb-1">
      {isWithheld ? (
        <Typography variant="label" color="secondary">
          {label}
        </Typography>
      ) : (
        <AutosavedTextField
          reference={{ entity: 'report_party', id: tenant.id, field: 'forwardingAddress' }}
          storedValue={party?.forwardingAddress ?? null}
          label={label}
          placeholder={t('signing.review.forwarding.placeholder')}
          autoComplete="off"
          error={
            isMissing && isErrorShown
              ? t('signing.review.hints.forwarding_address_missing')
              : undefined
          }
        />
      )}
      <Checkbox
        label={t('signing.review.forwarding.withheld')}
        isChecked={isWithheld}
        onChange={(isForwardingAddressWithheld) =>
          write((transaction) =>
            updateRecord(transaction, 'report_party', tenant.id, { isForwardingAddressWithheld }),
          )
        }
      />
    </Card>
  );
}
