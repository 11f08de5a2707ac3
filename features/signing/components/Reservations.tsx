import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { Signature } from '@/services/database';

/** What earlier signers reserved or refused. */
export function Reservations({ signatures }: { signatures: Signature[] }) {
  const { t } = useTranslation();
  return signatures
    .filter((signature) => signature.signerComment !== '' || signature.outcome === 'refused')
    .map(({ id, outcome, signerName, signerComment }) => (
      <Banner
        key={id}
        tone="warning"
        icon="chatbox-ellipses-outline"
        title={t(`signing.sign.earlier.${outcome}`, { name: signerName })}
        message={signerComment || t('signing.sign.noReason')}
      />
    ));
}
