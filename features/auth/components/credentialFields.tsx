import { useFormikContext } from 'formik';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/form';
import { IconButton } from '@/components/ui';

type FieldProps = Partial<ComponentProps<typeof FormTextField>>;

export function EmailField(props: FieldProps) {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  return (
    <FormTextField
      name="email"
      label={t('auth.email.label')}
      placeholder={t('auth.email.placeholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={submitForm}
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }: FieldProps & { isNew?: boolean }) {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t(isNew ? 'auth.password.newLabel' : 'auth.password.label')}
      hint={isNew ? t('auth.password.hint') : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={submitForm}
      suffix={
        <View className="-mr-2">
          <IconButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'auth.password.hide' : 'auth.password.show')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
