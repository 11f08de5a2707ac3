import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAction,
  EmptyState,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import type { ScreenProps } from '@/services/navigation';

import { SignerForm } from '../components/SignerForm';
import { SigningSummary } from '../components/SigningSummary';
import { isFinalised } from '../domain/renderDocument';
import { listSigners } from '../domain/signers';
import { useReportDocument } from '../hooks/useReportDocument';

export function SignScreen({ route, navigation }: ScreenProps<'Sign'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const document = useReportDocument(reportId);
  /** The refusal whose author now wants to sign. */
  const [withdrawnRefusalId, setWithdrawnRefusalId] = useState<string>();

  const signers = document?.snapshotRecord
    ? listSigners(document.snapshot, document.signatures)
    : [];
  const currentSigner = signers.find(
    ({ signature }) => !signature || signature.id === withdrawnRefusalId,
  );

  // A signer holds the device: no back action may lead into the team's data by accident.
  usePreventRemove(currentSigner !== undefined, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('signing.sign.leave.title'),
      message: t('signing.sign.leave.message'),
      confirmLabel: t('signing.sign.leave.confirm'),
      cancelLabel: t('signing.sign.leave.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  if (!document) return <MissingRecordScreen record={document} />;
  if (!isFinalised(document)) {
    return (
      <Screen header={<ScreenHeader title={t('signing.summary.title')} />}>
        <EmptyState
          icon="create-outline"
          title={t('signing.sign.draft.title')}
          message={t('signing.sign.draft.message')}
          action={{
            label: t('signing.sign.draft.action'),
            onPress: () => navigation.replace('Review', { reportId }),
          }}
        />
      </Screen>
    );
  }
  if (!currentSigner) {
    return (
      <SigningSummary
        document={document}
        signers={signers}
        onSignAgain={({ signature }) => setWithdrawnRefusalId(signature?.id)}
      />
    );
  }
  return (
    <SignerForm
      // A stroke or a consent never carries over to another signer or another snapshot.
      key={`${document.snapshotRecord.id}/${currentSigner.party.id}`}
      document={document}
      signer={currentSigner}
      number={signers.indexOf(currentSigner) + 1}
      signerCount={signers.length}
    />
  );
}
