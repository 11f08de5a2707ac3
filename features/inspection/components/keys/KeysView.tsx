import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  EmptyState,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  SectionHeader,
  showUndoToast,
} from '@/components/ui';
import { catalog } from '@/features/catalog';
import { useLanguage, useWrite } from '@/hooks';
import type { KeyEntry } from '@/services/database';

import { addKey, setKeyCounts } from '../../data/keyEdits';
import { countKeys, countMoveInKeys } from '../../domain/progress';
import { useKeys } from '../../hooks/useReportProgress';
import { ContinueButton } from '../step/ContinueButton';
import { FinalisedBanner } from '../step/FinalisedBanner';
import type { StepViewProps } from '../step/types';
import { KeyRow } from './KeyRow';
import { KeySheet } from './KeySheet';

type Props = StepViewProps & { keyId?: string };

export function KeysView({ report, keyId, variant, onOpenStep }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const write = useWrite();
  const keys = useKeys(report.id);
  const [openKeyId, setOpenKeyId] = useState(keyId);
  if (!keys) return <MissingRecordScreen record={undefined} />;

  const isDraft = report.status === 'draft';
  const keyCount = countKeys(keys);
  const openKey = keys.find((key) => key.id === openKeyId);
  const expectedCount = countMoveInKeys(keys);
  const offersReturnAll = isDraft && keyCount === 0 && expectedCount > 0;
  const unusedKeyTypes = catalog.keyTypes.filter(
    (keyType) => !keys.some((key) => Object.values(keyType.name).includes(key.label)),
  );

  const saveKey = (key: Pick<KeyEntry, 'label' | 'purpose'>) =>
    write((transaction) => addKey(transaction, report.id, key));

  const addOtherKey = async () => {
    const label = t('inspection.keys.otherLabel');
    const result = await saveKey({ label, purpose: '' });
    if (result.isSaved) setOpenKeyId(result.value);
  };

  const returnAllKeys = async () => {
    const saveCounts = (getCount: (key: KeyEntry) => number) =>
      write((transaction) => setKeyCounts(transaction, keys, getCount));
    const { isSaved } = await saveCounts((key) => key.previousCount ?? key.count);
    if (!isSaved) return;
    showUndoToast(t('inspection.keys.allReturned'), () => saveCounts((key) => key.count));
  };

  const footer = (
    <>
      <ContinueButton
        report={report}
        currentStep={{ type: 'keys' }}
        variant={offersReturnAll ? 'text' : 'primary'}
        onOpenStep={onOpenStep}
      />
      {offersReturnAll && (
        <Button
          icon="checkmark-done"
          label={t('inspection.keys.returnAll', { count: expectedCount })}
          onPress={returnAllKeys}
        />
      )}
    </>
  );
  const subtitle =
    keyCount > 0 ? t(`inspection.keys.total.${report.type}`, { count: keyCount }) : undefined;

  return (
    <Screen
      width="form"
      header={
        <ScreenHeader variant={variant} title={t('inspection.steps.keys')} subtitle={subtitle} />
      }
      footer={footer}
    >
      <FinalisedBanner report={report} />
      {keys.length === 0 && (
        <View>
          <EmptyState
            icon="key-outline"
            title={t('inspection.keys.emptyTitle')}
            message={t(`inspection.keys.${isDraft ? 'emptyMessage' : 'emptyReadOnly'}`)}
          />
        </View>
      )}
      {keys.map((key) => (
        <KeyRow
          key={key.id}
          keyEntry={key}
          isReadOnly={!isDraft}
          onOpen={() => setOpenKeyId(key.id)}
        />
      ))}
      {isDraft && (
        <View className="gap-1">
          <SectionHeader title={t('inspection.keys.add')} />
          <View className="flex-row flex-wrap gap-x-2">
            {unusedKeyTypes.map(({ key, name, purpose }) => (
              <Chip
                key={key}
                role="button"
                icon="add"
                label={name[language]}
                onPress={() => saveKey({ label: name[language], purpose: purpose[language] })}
              />
            ))}
            <Chip
              role="button"
              icon="add"
              label={t('inspection.keys.other')}
              onPress={addOtherKey}
            />
          </View>
        </View>
      )}
      {isDraft && openKey && (
        <KeySheet key={openKey.id} keyEntry={openKey} onClose={() => setOpenKeyId(undefined)} />
      )}
    </Screen>
  );
}
