import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui';
import { useDiscardConfirmation } from '@/hooks';

import { FormButton } from './FormButton';

/** The Formik status that closes a `FormScreen`. */
export const SAVED_STATUS = 'saved';

/** A form with a Save button, which asks before discarding input. */
export function FormScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, status } = useFormikContext();
  const isSaved = status === SAVED_STATUS;
  useDiscardConfirmation(dirty && !isSaved);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={title} />}
      footer={<FormButton reportsErrors label={t('common.save')} />}
    >
      {children}
    </Screen>
  );
}
