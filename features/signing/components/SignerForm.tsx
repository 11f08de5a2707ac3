import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { object } from 'yup';

import { FormCheckbox, FormTextField } from '@/components/form';
import { Button, confirmAction, ListRow, Screen, showToast, Typography } from '@/components/ui';
import { useWorkspace } from '@/context';
import { EmailField, normalizeEmail, optionalEmailRule } from '@/features/auth';
import { useFiles } from '@/features/media';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { useRootNavigation } from '@/services/navigation';
import { joinDetails } from '@/utils/format';

import { exportPng } from '../data/exportPng';
import { saveSignature } from '../data/saveSignature';
import type { FinalisedDocument } from '../domain/renderDocument';
import { isOnTenantSide, type Signer } from '../domain/signers';
import { getDocumentLabels } from '../domain/snapshot';
import { isSignatureDrawn, type Stroke } from '../domain/strokes';
import { Reservations } from './Reservations';
import { SignaturePad } from './SignaturePad';
import { SignHeader } from './SignHeader';

const IMAGE_SIZE = { width: 750, height: 300 };

const schema = object({ email: optionalEmailRule });

type Props = { document: FinalisedDocument; signer: Signer; number: number; signerCount: number };

export function SignerForm({ document, signer, number, signerCount }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { database } = useWorkspace();
  const files = useFiles();
  const { snapshot } = document;
  const { party, principals } = signer;
  const drawing = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [wasSignPressed, setWasSignPressed] = useState(false);
  const form = useFormik({
    initialValues: { comment: '', email: '', hasConsented: false },
    validationSchema: schema,
    onSubmit: () => undefined,
  });

  const saving = useMutation({
    mutationFn: async (outcome: 'signed' | 'refused') =>
      saveSignature(database, files, {
        document,
        signer,
        comment: form.values.comment.trim(),
        email: normalizeEmail(form.values.email) || party.email,
        png: outcome === 'signed' ? await exportPng(drawing.current!, IMAGE_SIZE) : null,
      }),
    onSuccess: playSuccessHaptic,
    onError: () => showToast({ message: t('common.saveFailed'), tone: 'danger' }),
  });

  async function validateEmail(): Promise<boolean> {
    const errors = await form.setFieldTouched('email');
    if (errors?.email) showToast({ message: t('common.validation.email'), tone: 'danger' });
    return !errors?.email;
  }

  const drawingError = isSignatureDrawn(strokes)
    ? undefined
    : t(strokes.length === 0 ? 'signing.sign.emptyPad' : 'signing.sign.dot');

  async function submitSignature() {
    setWasSignPressed(true);
    if (drawingError || !form.values.hasConsented) return playErrorHaptic();
    if (await validateEmail()) saving.mutate('signed');
  }

  async function submitRefusal() {
    if (!(await validateEmail())) return;
    const isConfirmed = await confirmAction({
      title: t('signing.refusal.title'),
      message: t('signing.refusal.message'),
      confirmLabel: t('signing.refusal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) saving.mutate('refused');
  }

  const { roomCount, itemCount, flaggedCount } = snapshot.totals;
  const principalNames = principals.map(({ fullName }) => fullName).join(', ');
  const capacity = principalNames
    ? t('signing.sign.onBehalfOf', { name: principalNames })
    : t(`reports.role.${party.role}`);
  const isBusy = saving.isPending || saving.isSuccess;

  return (
    <FormikProvider value={form}>
      <Screen
        width="form"
        header={
          <SignHeader
            caption={joinDetails(
              t('signing.sign.position', { number, total: signerCount }),
              capacity,
            )}
            title={party.fullName}
          />
        }
        footer={
          <>
            {wasSignPressed && (drawingError || !form.values.hasConsented) && (
              <Typography role="alert" variant="label" color="danger" className="text-center">
                {drawingError ?? t('signing.sign.consentMissing')}
              </Typography>
            )}
            <Button
              label={t('signing.sign.submit')}
              icon="checkmark"
              isLoading={isBusy}
              onPress={submitSignature}
            />
          </>
        }
      >
        <ListRow
          icon="document-text-outline"
          title={t('signing.sign.read')}
          subtitle={joinDetails(
            t('reports.roomCount', { count: roomCount }),
            t('reports.itemCount', { count: itemCount }),
            flaggedCount > 0 && t(`signing.sign.flagged.${snapshot.type}`, { count: flaggedCount }),
          )}
          onPress={() => navigation.navigate('Document', { reportId: snapshot.reportId })}
        />
        <Reservations signatures={document.signatures} />
        <FormTextField
          name="comment"
          icon="create-outline"
          isLabelHidden
          label={t('signing.sign.reservation')}
          placeholder={t('signing.sign.reservationPlaceholder')}
          multiline
          numberOfLines={form.values.comment ? 4 : 1}
          style={form.values.comment ? undefined : { minHeight: 46 }}
        />
        <SignaturePad
          strokes={strokes}
          onChange={setStrokes}
          exportRef={drawing}
          isInvalid={wasSignPressed && Boolean(drawingError)}
        />
        <FormCheckbox name="hasConsented" label={getDocumentLabels(snapshot.language).consent} />
        {!party.email && (
          <EmailField label={t('signing.sign.email')} autoComplete="off" enterKeyHint="done" />
        )}
        {!snapshot.isMoveOut && isOnTenantSide(signer) && (
          <Typography variant="metadata">{t('signing.sign.tenantRights')}</Typography>
        )}
        <Button
          variant="text"
          label={t('signing.refusal.open')}
          className="mt-auto self-center"
          isDisabled={isBusy}
          onPress={submitRefusal}
        />
      </Screen>
    </FormikProvider>
  );
}
