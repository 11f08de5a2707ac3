import { FormikProvider, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard, Sheet } from '@/components/ui';

import { FormButton } from './FormButton';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** An open sheet for the enclosing form, with a Save button. It asks before discarding input. */
export function FormSheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const form = useFormikContext();
  return (
    <Sheet
      isOpen
      isTall
      isLocked={form.dirty}
      title={title}
      footer={
        <FormikProvider value={form}>
          <FormButton reportsErrors label={t('common.save')} />
        </FormikProvider>
      }
      onClose={async () => {
        if (!form.dirty || (await confirmDiscard())) onClose();
      }}
    >
      <FormikProvider value={form}>{children}</FormikProvider>
    </Sheet>
  );
}
