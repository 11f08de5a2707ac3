import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailCard,
  IconButton,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
} from '@/components/ui';
import { listContactReports, ReportRow } from '@/features/reports';
import { useDeleteAndGoBack, useLiveQuery, usePermissions } from '@/hooks';
import type { Contact } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { ContactActions } from './ContactActions';
import { describeContact } from './describeContact';

type Props = { contact: Contact; variant: 'screen' | 'pane' };

export function ContactDetail({ contact, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteAndGoBack = useDeleteAndGoBack(variant);
  const { canDelete } = usePermissions();
  const contactId = contact.id;
  const reports = useLiveQuery(['contactReports', contactId], (queries) =>
    listContactReports(queries, contactId),
  );
  const isInDraft = reports?.some((report) => report.status === 'draft');

  return (
    <Screen
      header={
        <ScreenHeader
          variant={variant}
          title={contact.fullName}
          trailing={
            <IconButton
              icon="create-outline"
              label={t('contacts.edit')}
              onPress={() => navigation.navigate('ContactEdit', { contactId })}
            />
          }
        />
      }
    >
      <ListRow
        {...describeContact(contact)}
        title={t(`contacts.role.${contact.role}`)}
        subtitle={t(contact.isCompany ? 'contacts.company' : 'contacts.person')}
        actions={<ContactActions contact={contact} />}
      />
      <DetailCard
        details={[
          {
            icon: 'call-outline',
            label: t('contacts.fields.phone'),
            text: contact.phone ?? t('contacts.notProvided'),
          },
          {
            icon: 'mail-outline',
            label: t('contacts.fields.email'),
            text: contact.email ?? t('contacts.notProvided'),
          },
          { icon: 'location-outline', label: t('contacts.fields.address'), text: contact.address },
        ]}
      />
      {reports && reports.length > 0 && <SectionHeader title={t('reports.home.title')} />}
      {reports?.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      {reports && canDelete(contact) && (
        <>
          <Button
            isCompact
            variant="danger"
            icon="trash-outline"
            className="mt-3"
            label={t('contacts.delete')}
            isDisabled={isInDraft}
            onPress={() => deleteAndGoBack('contact', contactId, t('contacts.deleted'))}
          />
          {isInDraft && (
            <Typography variant="metadata" className="text-center">
              {t('contacts.deleteBlocked')}
            </Typography>
          )}
        </>
      )}
    </Screen>
  );
}
