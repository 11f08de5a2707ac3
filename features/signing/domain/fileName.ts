import { deburr } from 'es-toolkit';

import type { Snapshot } from './snapshot';

const MAX_ADDRESS_LENGTH = 60;

/** Such as `etat-des-lieux-d-entree-14-rue-des-lilas-2F6A91C0.pdf`. */
export function buildDocumentFileName(snapshot: Snapshot, extension: 'pdf' | 'txt'): string {
  const address = snapshot.property.addressLine1.slice(0, MAX_ADDRESS_LENGTH);
  const slug = deburr(`${snapshot.titleText} ${address}`)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/-$/, '');
  return `${slug}-${snapshot.referenceText}.${extension}`;
}
