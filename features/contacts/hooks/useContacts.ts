import { eq } from 'drizzle-orm';

import { useLiveQuery } from '@/hooks';
import { type Contact, contacts } from '@/services/database';
import { sortByText } from '@/utils/search';

export function getContactSearchText({ fullName, email, phone }: Contact): string {
  return [fullName, email, phone?.replaceAll(' ', '')].join(' ');
}

export function useContacts(): Contact[] | undefined {
  return useLiveQuery(['contacts'], async (queries) =>
    sortByText(
      await queries.select().from(contacts).where(eq(contacts.deleted, false)),
      (contact) => contact.fullName,
    ),
  );
}
