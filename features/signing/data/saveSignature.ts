import type { FileStore } from '@/features/media';
import { addSignature, listSignatures } from '@/features/sync';
import type { LocalDatabase } from '@/services/database';
import type { Bytes } from '@/services/encryption';

import type { FinalisedDocument } from '../domain/renderDocument';
import { describeCapacity, type Signer } from '../domain/signers';
import { getDocumentLabels } from '../domain/snapshot';

type SignatureInput = {
  document: FinalisedDocument;
  signer: Signer;
  comment: string;
  email: string | null;
  /** Null records a refusal. */
  png: Bytes | null;
};

/** Has no effect for a signer who has already signed, as after a double tap. */
export async function saveSignature(
  database: LocalDatabase,
  files: FileStore,
  { document, signer, comment, email, png }: SignatureInput,
): Promise<void> {
  const { reportId, language } = document.snapshot;
  const image = png && (await files.storeBytes(png, 'image/png', { reportId }));
  await database.write(async (transaction) => {
    const signatures = await listSignatures(transaction, document.snapshotRecord.id);
    const signedPartyIds = signatures
      .filter(({ outcome }) => outcome === 'signed')
      .map(({ partyId }) => partyId);
    for (const party of signer.parties.filter(({ id }) => !signedPartyIds.includes(id))) {
      await addSignature(transaction, {
        snapshotId: document.snapshotRecord.id,
        partyId: party.id,
        outcome: image ? 'signed' : 'refused',
        signerName: party.fullName,
        signerCapacity: describeCapacity(party),
        signerEmail: email,
        signerComment: comment,
        consentText: image ? getDocumentLabels(language).consent : '',
        signedAt: new Date().toISOString(),
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        imageFileId: image?.fileId ?? null,
        imageSha256: image?.sha256 ?? null,
      });
    }
  });
}
