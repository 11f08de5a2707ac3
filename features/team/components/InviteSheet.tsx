import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormButton } from '@/components/form';
import { Sheet, showToast, Typography } from '@/components/ui';
import { EmailField, emailRule, normalizeEmail, RequestError, RequestForm } from '@/features/auth';
import { useSynchronize } from '@/features/sync';
import { api } from '@/services/api';

const validationSchema = object({ email: emailRule });

export function InviteSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const synchronize = useSynchronize();

  async function sendInvitation(values: { email: string }) {
    const email = normalizeEmail(values.email);
    await api.post('/team/invitations', { email });
    void synchronize();
    onClose();
    showToast({ message: t('team.invite.sent', { email }) });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('team.invite.title')}>
      <Typography color="secondary">{t('team.invite.message')}</Typography>
      <RequestForm
        initialValues={{ email: '' }}
        validationSchema={validationSchema}
        onSubmit={sendInvitation}
      >
        <>
          <EmailField autoComplete="off" />
          <RequestError />
          <FormButton icon="paper-plane-outline" label={t('team.invite.send')} />
        </>
      </RequestForm>
    </Sheet>
  );
}
