import { sortBy } from 'es-toolkit';
import { Formik } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form';
import { SearchChoices } from '@/components/SearchChoices';
import { Sheet } from '@/components/ui';
import type { Contact } from '@/services/database';

import { useContactForm } from '../hooks/useContactForm';
import { getContactSearchText, useContacts } from '../hooks/useContacts';
import { ContactFields } from './ContactFields';
import { describeContact } from './describeContact';

type Props = {
  title: string;
  /** Contacts with this role come first, and a new contact gets it. */
  role: Contact['role'];
  excludedIds: string[];
  onPick: (contactId: string) => void;
  onClose: () => void;
};

/** Picks a contact or creates one. Mount it to open it. */
export function ContactPickerSheet(props: Props) {
  const { title, role, excludedIds, onPick, onClose } = props;
  const { t } = useTranslation();
  const contacts = useContacts();
  const [newName, setNewName] = useState<string | null>(null);
  const choices = useMemo(
    () =>
      contacts &&
      sortBy(
        contacts.filter(({ id }) => !excludedIds.includes(id)),
        [(contact) => contact.role !== role],
      ),
    [contacts, excludedIds, role],
  );
  if (!choices) return null;
  if (newName !== null || choices.length === 0)
    return <NewContactSheet {...props} fullName={newName ?? ''} />;
  return (
    <Sheet isOpen isTall title={title} onClose={onClose}>
      <SearchChoices
        searchLabel={t('contacts.search')}
        createLabel={t('contacts.new')}
        rows={choices}
        getSearchText={getContactSearchText}
        describeRow={describeContact}
        onPick={(contact) => onPick(contact.id)}
        onCreate={setNewName}
      />
    </Sheet>
  );
}

function NewContactSheet({ title, role, fullName, onPick, onClose }: Props & { fullName: string }) {
  const { formProps, saveContact } = useContactForm({ role, fullName });
  return (
    <Formik
      {...formProps}
      onSubmit={async (values) => {
        const contactId = await saveContact(values);
        if (contactId) onPick(contactId);
      }}
    >
      <FormSheet title={title} onClose={onClose}>
        <ContactFields isRoleFixed />
      </FormSheet>
    </Formik>
  );
}
