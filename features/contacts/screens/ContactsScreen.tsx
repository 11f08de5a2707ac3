import { useTranslation } from 'react-i18next';

import { DirectoryScreen } from '@/components/DirectoryScreen';
import { usePullToRefresh } from '@/features/reports';
import { useRootNavigation } from '@/services/navigation';

import { ContactActions } from '../components/ContactActions';
import { ContactDetail } from '../components/ContactDetail';
import { describeContact } from '../components/describeContact';
import { getContactSearchText, useContacts } from '../hooks/useContacts';

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <DirectoryScreen
      title={t('common.tabs.contacts')}
      searchLabel={t('contacts.search')}
      emptyState={{
        icon: 'people-outline',
        title: t('contacts.emptyTitle'),
        message: t('contacts.emptyMessage'),
      }}
      addAction={{ label: t('contacts.new'), onPress: () => navigation.navigate('ContactEdit') }}
      rows={useContacts()}
      pullToRefresh={usePullToRefresh()}
      getSearchText={getContactSearchText}
      describeRow={(contact) => ({
        ...describeContact(contact),
        actions: <ContactActions contact={contact} />,
      })}
      onOpenRow={({ id }) => navigation.navigate('ContactDetail', { contactId: id })}
      renderDetail={(contact) => <ContactDetail variant="pane" contact={contact} />}
    />
  );
}
