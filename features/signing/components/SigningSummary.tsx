import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, IconTile, ListRow, Screen, Typography } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';
import { formatDateTime } from '@/utils/format';

import type { ReportDocument } from '../domain/renderDocument';
import type { Signer } from '../domain/signers';
import { ShareCopyButton } from './ShareCopyButton';
import { SignHeader } from './SignHeader';

type Props = { document: ReportDocument; signers: Signer[]; onSignAgain: (signer: Signer) => void };

/** Shown once every signer has signed or refused, so that the last one returns the device. */
export function SigningSummary({ document, signers, onSignAgain }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { reportId, property } = document.snapshot;
  const isSigned = signers.every((signer) => signer.signature?.outcome === 'signed');
  const state = isSigned ? 'signed' : 'refused';
  const hasRecipient = signers.some(
    ({ party, signature }) => signature?.signerEmail ?? party.email,
  );
  return (
    <Screen
      width="form"
      header={<SignHeader caption={property.addressLine1} title={t('signing.summary.title')} />}
      footer={
        <>
          <ShareCopyButton document={document} />
          {isSigned && (
            <Button
              label={t('signing.summary.continue')}
              trailingIcon="arrow-forward"
              onPress={() => navigation.replace('Issue', { reportId })}
            />
          )}
        </>
      }
    >
      <View className="items-center gap-2 py-4">
        <IconTile
          isLarge
          icon={isSigned ? 'checkmark-circle' : 'hand-left'}
          tone={isSigned ? 'success' : 'warning'}
        />
        <Typography variant="screenTitle" className="pt-1 text-center">
          {t(`signing.summary.${state}.title`)}
        </Typography>
        <Typography color="secondary" className="text-center">
          {t(`signing.summary.${state}.message`)}
        </Typography>
      </View>
      {signers.map((signer) => {
        const { outcome, signedAt } = signer.signature!;
        const name = signer.party.fullName;
        return (
          <ListRow
            key={signer.party.id}
            leading={
              outcome === 'signed' ? (
                <IconTile icon="checkmark" tone="success" />
              ) : (
                <IconTile icon="close" tone="warning" />
              )
            }
            title={name}
            subtitle={t(`signing.summary.${outcome}.at`, { date: formatDateTime(signedAt) })}
            actions={
              outcome === 'refused' && (
                <Button
                  variant="text"
                  label={t('signing.sign.submit')}
                  accessibilityLabel={t('signing.summary.signAgain', { name })}
                  onPress={() => onSignAgain(signer)}
                />
              )
            }
          />
        );
      })}
      {isSigned ? (
        <Banner
          icon="mail-outline"
          message={t(hasRecipient ? 'signing.summary.copyMailed' : 'signing.summary.copyNotMailed')}
        />
      ) : (
        <Banner
          tone="warning"
          icon="briefcase-outline"
          title={t('signing.summary.commissaire.title')}
          message={t('signing.summary.commissaire.message')}
        />
      )}
    </Screen>
  );
}
