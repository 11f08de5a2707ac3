import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Typography } from '@/components/ui';
import { CONNECTION_NEEDED, getErrorCode } from '@/services/api';
import { playErrorHaptic } from '@/services/haptics';
import { formatClockTime } from '@/utils/format';

import { describeError } from '../data/describeError';
import { requestCode, signInWithCode } from '../data/sessionRequests';
import { CODE_LENGTH } from '../domain/validation';
import { useCountdown } from '../hooks/useCountdown';
import { CodeInput } from './CodeInput';
import { SignInCard } from './SignInCard';

const RESEND_DELAY_SECONDS = 45;

type Props = { email: string; newPassword?: string; onSignedIn?: () => void };

export function CodeStep({ email, newPassword, onSignedIn }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const verification = useMutation({
    mutationFn: (typedCode: string) => signInWithCode(email, typedCode, newPassword),
    onSuccess: onSignedIn,
    onError: (error) => {
      playErrorHaptic();
      if (getErrorCode(error) !== CONNECTION_NEEDED) setCode('');
    },
  });
  const resending = useMutation({
    mutationFn: () => requestCode(email),
    onMutate: verification.reset,
    onSuccess: restart,
  });
  const error = verification.error ?? resending.error;

  function handleChange(typedCode: string) {
    if (verification.isPending || typedCode === code) return;
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH) verification.mutate(typedCode);
  }

  return (
    <SignInCard title={t('auth.code.title')}>
      <Typography variant="metadata">
        {t('auth.code.sentTo')} <Typography variant="label">{email}</Typography>
        {t('auth.code.validity')}
      </Typography>
      <CodeInput value={code} onChange={handleChange} />
      {error && <Banner tone="danger" icon="alert-circle-outline" message={describeError(error)} />}
      <Button
        label={t('common.continue')}
        trailingIcon="arrow-forward"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      {remainingSeconds > 0 ? (
        <Typography variant="metadata" className="py-[13px] text-center">
          {t('auth.code.resendIn', { time: formatClockTime(remainingSeconds) })}
        </Typography>
      ) : (
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isLoading={resending.isPending}
          onPress={resending.mutate}
        />
      )}
    </SignInCard>
  );
}
