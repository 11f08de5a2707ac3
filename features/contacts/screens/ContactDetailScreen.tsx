import { MissingRecordScreen } from '@/components/ui';
import { useRecord } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { ContactDetail } from '../components/ContactDetail';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const contact = useRecord('contact', route.params.contactId);
  if (!contact) return <MissingRecordScreen record={contact} />;
  return <ContactDetail variant="screen" contact={contact} />;
}
