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

export function SignInFlow({
  initialEmail,
  initialForm = 'email',
  isEmailFixed = false,
  onSignedIn,
}: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: initialForm, email: initialEmail });
  const getFieldProps = useFieldOrder(['email', 'password']);
  const { name } = step;

  function renderLinks(targets: FormName[], email: string) {
    return (
      <View>
        {targets
          .filter((target) => !(isEmailFixed && target === 'signUp'))
          .map((target) => (
            <Button
              key={target}
              variant="text"
              label={t(
                name === 'code' && target === 'email'
                  ? 'auth.code.changeEmail'
                  : `auth.forms.${target}.link`,
              )}
              onPress={() => setStep({ name: target, email })}
            />
          ))}
      </View>
    );
  }

  if (name === 'code') {
    return (
      <>
        <CodeStep email={step.email} newPassword={step.newPassword} onSignedIn={onSignedIn} />
        {renderLinks(isEmailFixed ? ['password'] : ['password', 'email'], step.email)}
      </>
    );
  }

  async function submit(values: { email: string; password: string }) {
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
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          <SignInCard title={t(`auth.forms.${name}.title`)}>
            {!(isEmailFixed && name === 'email') && (
              <Typography variant="metadata">{t(`auth.forms.${name}.message`)}</Typography>
            )}
            <EmailField readOnly={isEmailFixed} {...(name !== 'email' && getFieldProps('email'))} />
            {name !== 'email' && (
              <PasswordField isNew={name !== 'password'} {...getFieldProps('password')} />
            )}
            <RequestError />
            <FormButton
              label={t(name === 'password' ? 'auth.signIn' : 'auth.requestCode')}
              trailingIcon="arrow-forward"
            />
          </SignInCard>
          {renderLinks(
            name === 'password' ? ['reset', 'signUp', 'email'] : ['password'],
            values.email,
          )}
        </>
      )}
    </RequestForm>
  );
}
