import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { FormButton, useFieldOrder } from '@/components/form';
import { Button, Typography } from '@/components/ui';

import { requestCode, signInWithPassword } from '../data/sessionRequests';
import { emailRule, newPasswordRule, normalizeEmail, passwordRule } from '../domain/validation';
import { CodeStep } from './CodeStep';
import { EmailField, PasswordField } from './credentialFields';
import { RequestError, RequestForm } from './RequestForm';
import { SignInCard } from './SignInCard';

const validationSchemas = {
  email: object({ email: emailRule }),
  password: object({ email: emailRule, password: passwordRule }),
  signUp: object({ email: emailRule, password: newPasswordRule }),
  reset: object({ email: emailRule, password: newPasswordRule }),
};

type FormName = keyof typeof validationSchemas;
type Step = { name: FormName | 'code'; email: string; newPassword?: string };
type Props = {
  initialEmail: string;
  initialForm?: FormName;
  isEmailFixed?: boolean;
  onSignedIn?: () => void;
};

const linkTargets: Record<Step['name'], FormName[]> = {
  email: ['password'],
  code: ['password'],
  password: ['reset', 'signUp', 'email'],
  signUp: ['password'],
  reset: ['password'],
};

export function SignInFlow({
  initialEmail,
  initialForm = 'email',
  isEmailFixed = false,
  onSignedIn,
}: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: initialForm, email: initialEmail });
  const getFieldProps = useFieldOrder(['email', 'password']);
  const emailField = getFieldProps('email');
  const passwordField = getFieldProps('password');
  const { name } = step;

  function renderLinks(email: string) {
    const targets = linkTargets[name].filter((target) => !(isEmailFixed && target === 'signUp'));
    return (
      <View>
        {targets.map((target) => (
          <Button
            key={target}
            variant="text"
            label={t(`auth.forms.${target}.link`)}
            onPress={() => setStep({ name: target, email })}
          />
        ))}
        {name === 'code' && !isEmailFixed && (
          <Button
            variant="text"
            label={t('auth.code.changeEmail')}
            onPress={() => setStep({ name: 'email', email })}
          />
        )}
      </View>
    );
  }

  if (name === 'code') {
    return (
      <>
        <CodeStep email={step.email} newPassword={step.newPassword} onSignedIn={onSignedIn} />
        {renderLinks(step.email)}
      </>
    );
  }

  async function submitCredentials(values: { email: string; password: string }) {
    const email = normalizeEmail(values.email);
    if (name === 'password') {
      await signInWithPassword({ email, password: values.password });
      onSignedIn?.();
    } else {
      await requestCode(email);
      setStep({ name: 'code', email, newPassword: values.password || undefined });
    }
  }

  return (
    <RequestForm
      key={name}
      initialValues={{ email: step.email, password: '' }}
      validationSchema={validationSchemas[name]}
      onSubmit={submitCredentials}
    >
      {({ values }) => (
        <>
          <SignInCard title={t(`auth.forms.${name}.title`)}>
            {!(isEmailFixed && name === 'email') && (
              <Typography variant="metadata">{t(`auth.forms.${name}.message`)}</Typography>
            )}
            <EmailField readOnly={isEmailFixed} {...(name !== 'email' && emailField)} />
            {name !== 'email' && <PasswordField isNew={name !== 'password'} {...passwordField} />}
            <RequestError />
            <FormButton
              label={t(name === 'password' ? 'auth.signIn' : 'auth.requestCode')}
              trailingIcon="arrow-forward"
            />
          </SignInCard>
          {renderLinks(values.email)}
        </>
      )}
    </RequestForm>
  );
}
