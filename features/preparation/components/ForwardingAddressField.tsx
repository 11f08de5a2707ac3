import { useTranslation } from 'react-i18next';

import { AutosavedTextField } from '@/components/autosave';
import { Checkbox } from '@/components/ui';
import { useRecord, useWrite } from '@/hooks';
import { type EntityFields, type ReportParty, updateRecord } from '@/services/database';

export function ForwardingAddressField({ party }: { party: ReportParty }) {
  const { t } = useTranslation();
  const write = useWrite();
  const name = useRecord('contact', party.contactId)?.fullName ?? '';
  const updateParty = (values: Partial<EntityFields<'report_party'>>) =>
    write((transaction) => updateRecord(transaction, 'report_party', party.id, values));
  return (
    <>
      {!party.isForwardingAddressWithheld && (
        <AutosavedTextField
          multiline
          label={t('preparation.details.forwardingAddress', { name })}
          autoComplete="street-address"
          storedValue={party.forwardingAddress}
          reference={{ entity: 'report_party', id: party.id, field: 'forwardingAddress' }}
        />
      )}
      <Checkbox
        label={t('preparation.details.addressWithheld', { name })}
        isChecked={party.isForwardingAddressWithheld}
        onChange={(isForwardingAddressWithheld) => updateParty({ isForwardingAddressWithheld })}
      />
    </>
  );
}
