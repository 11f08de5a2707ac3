import { Formik, type FormikConfig, type FormikValues, useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { playErrorHaptic } from '@/services/haptics';

import { describeError } from '../data/describeError';

type Props<Values> = Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'children'
> & {
  onSubmit: (values: Values) => Promise<unknown>;
};

/** A form that sends a request. When that fails, the input stays and `RequestError` says why. */
export function RequestForm<Values extends FormikValues>({ onSubmit, ...props }: Props<Values>) {
  return (
    <Formik
      {...props}
      onSubmit={async (values, { setStatus }) => {
        setStatus(undefined);
        try {
          await onSubmit(values);
        } catch (error) {
          playErrorHaptic();
          setStatus(describeError(error));
        }
      }}
    />
  );
}

export function RequestError(): ReactNode {
  const { status } = useFormikContext();
  return status ? <Banner tone="danger" icon="alert-circle-outline" message={status} /> : null;
}
