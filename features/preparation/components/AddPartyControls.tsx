import { inArray } from 'drizzle-orm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type MenuAction, MenuSheet, Touchable, Typography } from '@/components/ui';
import { ContactPickerSheet } from '@/features/contacts';
import { useLiveQuery } from '@/hooks';
import { contacts } from '@/services/database';

import {
  contactRolesByPartyRole,
  listUnrepresentedParties,
  type PartyDraft,
} from '../domain/parties';

export type NewParty = Omit<PartyDraft, 'id'>;

type Props = { parties: PartyDraft[]; onAdd: (party: NewParty) => void };

const requiredRoles = ['tenant', 'landlord'] as const;

/** Asks for the missing tenant or landlord by name, then offers any further party. */
export function AddPartyControls({ parties, onAdd }: Props) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [pendingParty, setPendingParty] = useState<Omit<NewParty, 'contactId'> | null>(null);
  const contactIds = parties.map((party) => party.contactId);
  const partyContacts = useLiveQuery(['partyContacts', contactIds], (queries) =>
    queries.select().from(contacts).where(inArray(contacts.id, contactIds)),
  );

  const roleActions = requiredRoles.map((role): MenuAction => ({
    label: t(`preparation.add.${role}`),
    icon: role === 'tenant' ? 'person-outline' : 'home-outline',
    onPress: () => setPendingParty({ role, representedPartyId: null }),
  }));
  const representativeActions = listUnrepresentedParties(parties).map(
    ({ id, contactId }): MenuAction => ({
      label: t('preparation.addRepresentativeOf', {
        name: partyContacts?.find((contact) => contact.id === contactId)?.fullName,
      }),
      icon: 'briefcase-outline',
      onPress: () => setPendingParty({ role: 'representative', representedPartyId: id }),
    }),
  );
  const missingRoleActions = roleActions.filter(
    (_, index) => !parties.some(({ role }) => role === requiredRoles[index]),
  );
  const menuAction = { label: t('preparation.add.party'), onPress: () => setIsMenuOpen(true) };

  return (
    <>
      {(missingRoleActions.length > 0 ? missingRoleActions : [menuAction]).map(
        ({ label, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={onPress}
            className="min-h-11 flex-row items-center gap-3"
          >
            <Icon name="add-circle-outline" />
            <Typography variant="cardTitle" color="accent" className="flex-1">
              {label}
            </Typography>
          </Touchable>
        ),
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={menuAction.label}
        actions={[...roleActions, ...representativeActions]}
      />
      {pendingParty && (
        <ContactPickerSheet
          title={t(`preparation.add.${pendingParty.role}`)}
          role={contactRolesByPartyRole[pendingParty.role]}
          excludedIds={
            pendingParty.role === 'representative'
              ? parties
                  .filter(({ id }) => id === pendingParty.representedPartyId)
                  .map((party) => party.contactId)
              : contactIds
          }
          onClose={() => setPendingParty(null)}
          onPick={(contactId) => {
            setPendingParty(null);
            onAdd({ ...pendingParty, contactId });
          }}
        />
      )}
    </>
  );
}
