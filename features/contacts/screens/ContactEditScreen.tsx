import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormScreen, SAVED_STATUS } from '@/components/form';
import { MissingRecordScreen } from '@/components/ui';
import { useRecord } from '@/hooks';
import type { Contact } from '@/services/database';
import type { ScreenProps } from '@/services/navigation';

import { ContactFields } from '../components/ContactFields';
import { useContactForm } from '../hooks/useContactForm';

export function ContactEditScreen({ route }: ScreenProps<'ContactEdit'>) {
  const contactId = route.params?.contactId;
  const contact = useRecord('contact', contactId);
  if (contactId && !contact) return <MissingRecordScreen record={contact} />;
  return <ContactForm contact={contact ?? {}} />;
}

function ContactForm({ contact }: { contact: Partial<Contact> }) {
  const { t } = useTranslation();
  const { formProps, saveContact } = useContactForm(contact);
  return (
    <Formik
      {...formProps}
      onSubmit={async (values, { setStatus }) => {
        if (await saveContact(values)) setStatus(SAVED_STATUS);
      }}
    >
      <FormScreen title={t(contact.id ? 'contacts.edit' : 'contacts.new')}>
        <ContactFields />
      </FormScreen>
    </Formik>
  );
}
