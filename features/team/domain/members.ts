import { sortBy } from 'es-toolkit';

import type { Membership } from '@/services/database';

const INVITATION_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export function getMemberName(member: Membership): string {
  return member.fullName || member.email;
}

/** An invitation's `updatedAt` is when it was last sent. */
export function isInvitationExpired(invitation: Membership, now = Date.now()): boolean {
  return now - Date.parse(invitation.updatedAt) > INVITATION_LIFETIME_MS;
}

/** The owner, then the members, then the invitations. */
export function sortMembers(members: Membership[]): Membership[] {
  return sortBy(members, [
    (member) => member.role !== 'owner',
    (member) => member.status,
    (member) => getMemberName(member).toLowerCase(),
  ]);
}
