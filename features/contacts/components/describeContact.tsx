import type { RowDescription } from '@/components/DirectoryScreen';
import { Avatar } from '@/components/ui';
import { i18n } from '@/config/i18n';
import type { Contact } from '@/services/database';
import { joinDetails } from '@/utils/format';

const NO_BREAK_SPACE = '\u00a0';

export function describeContact(contact: Contact): RowDescription {
  return {
    icon: contact.isCompany ? 'business-outline' : 'person-outline',
    leading: contact.isCompany ? undefined : <Avatar name={contact.fullName} />,
    title: contact.fullName,
    subtitle: joinDetails(
      i18n.t(`contacts.role.${contact.role}`),
      contact.phone?.replaceAll(' ', NO_BREAK_SPACE) ?? contact.email,
    ),
  };
}
