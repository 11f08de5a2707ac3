import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton, showToast } from '@/components/ui';
import type { Contact } from '@/services/database';

import { getPhoneUri } from '../domain/phoneNumber';

/** One-tap call and mail buttons. */
export function ContactActions({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const phoneUri = contact.phone && getPhoneUri(contact.phone);
  // Encoding keeps a `?` in the address from adding mail headers.
  const mailUri =
    contact.email && `mailto:${encodeURIComponent(contact.email).replace('%40', '@')}`;
  const openUri = (uri: string) =>
    Linking.openURL(uri).catch(() =>
      showToast({ message: t('contacts.cannotOpen'), tone: 'danger' }),
    );
  return (
    <>
      {phoneUri ? (
        <IconButton
          variant="plain"
          icon="call-outline"
          label={t('contacts.call', { name: contact.fullName })}
          onPress={() => openUri(phoneUri)}
        />
      ) : null}
      {mailUri ? (
        <IconButton
          variant="plain"
          icon="mail-outline"
          label={t('contacts.mail', { name: contact.fullName })}
          onPress={() => openUri(mailUri)}
        />
      ) : null}
    </>
  );
}
