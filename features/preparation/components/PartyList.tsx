import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconButton, Touchable, Typography } from '@/components/ui';
import { describeContact } from '@/features/contacts';
import { useRecord } from '@/hooks';
import { useRootNavigation } from '@/services/navigation';

import type { PartyDraft } from '../domain/parties';
import { AddPartyControls, type NewParty } from './AddPartyControls';

type Props = {
  parties: PartyDraft[];
  onAdd: (party: NewParty) => void;
  onRemove: (partyId: string) => void;
};

export function PartyList({ parties, onAdd, onRemove }: Props) {
  return (
    <Card className="py-1 pr-1">
      {parties.map((party) => (
        <PartyRow
          key={party.id}
          party={party}
          representedContactId={
            parties.find(({ id }) => id === party.representedPartyId)?.contactId
          }
          onRemove={() => onRemove(party.id)}
        />
      ))}
      <AddPartyControls parties={parties} onAdd={onAdd} />
    </Card>
  );
}

type RowProps = {
  party: PartyDraft;
  representedContactId: string | undefined;
  onRemove: () => void;
};

function PartyRow({ party: { contactId, role }, representedContactId, onRemove }: RowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const contact = useRecord('contact', contactId);
  const representedContact = useRecord('contact', representedContactId);
  if (contact === undefined) return <View aria-busy className="min-h-[52px]" />;
  const name = contact?.fullName ?? t('preparation.deletedContact');
  return (
    <View className="flex-row items-center border-b border-border">
      <Touchable
        disabled={!contact}
        onPress={() => navigation.navigate('ContactEdit', { contactId })}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-1.5"
      >
        <Icon name={contact ? describeContact(contact).icon : 'help-outline'} />
        <View className="flex-1">
          <Typography variant="cardTitle">{name}</Typography>
          <Typography variant="metadata">
            {representedContact
              ? t('preparation.representativeOf', { name: representedContact.fullName })
              : t(`reports.role.${role}`)}
          </Typography>
          {contact && role === 'landlord' && !contact.address && (
            <Typography variant="label" color="warning">
              {t('preparation.addressMissing')}
            </Typography>
          )}
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        label={t('preparation.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}
