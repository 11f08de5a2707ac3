import { and, eq } from 'drizzle-orm';

import {
  contacts,
  createRecord,
  memberships,
  type Queries,
  teams,
  type Transaction,
} from '@/services/database';

/** The signed-in user as a possible party. Their contact is the one with their e-mail address. */
export async function readInspectorProfile(queries: Queries, userId: string) {
  const membership = await queries
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.deleted, false)))
    .get();
  if (!membership) return null;
  const team = await queries.select().from(teams).get();
  const contact = await queries
    .select()
    .from(contacts)
    .where(and(eq(contacts.email, membership.email), eq(contacts.deleted, false)))
    .get();
  return {
    email: membership.email,
    fullName: contact?.fullName ?? membership.fullName,
    contact: contact ?? null,
    isAgent: contact ? contact.role === 'agent' : Boolean(team?.name && membership.fullName),
  };
}

export type InspectorProfile = NonNullable<Awaited<ReturnType<typeof readInspectorProfile>>>;

export async function getOrCreateAgentContact(
  transaction: Transaction,
  { contact, fullName, email }: InspectorProfile,
): Promise<string> {
  return contact?.id ?? createRecord(transaction, 'contact', { fullName, email, role: 'agent' });
}
