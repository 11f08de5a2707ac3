import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormButton, FormTextField, useFieldOrder } from '@/components/form';
import {
  Banner,
  Button,
  Card,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  showToast,
  Typography,
} from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/config/limits';
import { RequestError, RequestForm } from '@/features/auth';
import { useSynchronize } from '@/features/sync';
import { useDiscardConfirmation, usePermissions } from '@/hooks';
import { api, type Schemas } from '@/services/api';
import { useRootNavigation } from '@/services/navigation';

import { TeamLogo } from '../components/TeamLogo';
import { pickAndUploadLogo } from '../data/uploadLogo';
import { useTeam, useTeamAction } from '../hooks/useTeam';

function LogoEditor({ fileId, isOwner }: { fileId: string | null; isOwner: boolean }) {
  const { t } = useTranslation();
  const { runTeamAction, isPending } = useTeamAction();
  return (
    <Card className="flex-row flex-wrap items-center gap-3">
      <TeamLogo fileId={fileId} />
      <View className="grow basis-2/5">
        <Typography variant="cardTitle">{t('team.company.logo')}</Typography>
        <Typography variant="metadata">{t('team.company.logoRule')}</Typography>
        {isOwner && (
          <View className="-mb-2 -ml-3 flex-row flex-wrap">
            <Button
              variant="text"
              label={t(fileId ? 'team.company.replaceLogo' : 'team.company.chooseLogo')}
              isLoading={isPending}
              onPress={() => runTeamAction(pickAndUploadLogo)}
            />
            {fileId && !isPending && (
              <Button
                variant="text"
                label={t('team.company.removeLogo')}
                onPress={() => runTeamAction(() => api.delete('/team/logo'))}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

function CompanyForm({ logoFileId, isSaved }: { logoFileId: string | null; isSaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { membership, isOwner } = usePermissions();
  const getFieldProps = useFieldOrder(['name', 'address']);
  const nameField = getFieldProps('name');
  const addressField = getFieldProps('address');
  useDiscardConfirmation(useFormikContext().dirty && !isSaved);
  // Leaves after the render that has lifted the discard confirmation.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('team.company.title')} />}
      footer={
        isOwner && (
          <>
            <RequestError />
            <FormButton label={t('common.save')} />
          </>
        )
      }
    >
      <Typography color="secondary">{t('team.company.purpose')}</Typography>
      {membership && !isOwner && <Banner message={t('team.company.ownerOnly')} />}
      <LogoEditor fileId={logoFileId} isOwner={isOwner} />
      <FormTextField
        {...nameField}
        label={t('team.company.name')}
        autoComplete="organization"
        maxLength={MAX_NAME_LENGTH}
        readOnly={!isOwner}
      />
      <FormTextField
        {...addressField}
        label={t('team.company.address')}
        autoComplete="street-address"
        multiline
        readOnly={!isOwner}
      />
    </Screen>
  );
}

export function CompanyScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const synchronize = useSynchronize();
  const [isSaved, setIsSaved] = useState(false);
  if (!team) return <MissingRecordScreen record={team} />;

  async function saveCompany(details: Schemas['CompanyDetails']) {
    await api.put('/team', details);
    await synchronize();
    setIsSaved(true);
    showToast({ message: t('team.company.saved') });
  }

  return (
    <RequestForm initialValues={{ name: team.name, address: team.address }} onSubmit={saveCompany}>
      <CompanyForm logoFileId={team.logoFileId} isSaved={isSaved} />
    </RequestForm>
  );
}
