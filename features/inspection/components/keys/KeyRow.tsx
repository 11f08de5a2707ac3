import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Stepper, Touchable, Typography } from '@/components/ui';
import { useWrite } from '@/hooks';
import type { KeyEntry } from '@/services/database';

import { changeKeyCount } from '../../data/keyEdits';
import { KeyChangeBadge } from './KeyChangeBadge';

type Props = { keyEntry: KeyEntry; isReadOnly: boolean; onOpen: () => void };

export function KeyRow({ keyEntry, isReadOnly, onOpen }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const { id, label, purpose, count, previousCount } = keyEntry;
  const hasPurpose = purpose.trim() !== '';
  const description = (
    <>
      <Typography variant="cardTitle">{label}</Typography>
      <Typography variant="metadata" color={hasPurpose ? 'secondary' : 'warning'}>
        {hasPurpose ? purpose : t('inspection.keys.purposeMissing')}
      </Typography>
      {previousCount !== null && (
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
          <Typography variant="metadata">
            {t('inspection.moveIn.before', { text: previousCount })}
          </Typography>
          {(count > 0 || isReadOnly) && <KeyChangeBadge keyEntry={keyEntry} />}
        </View>
      )}
    </>
  );
  return (
    <Card role="group" aria-label={label} className="flex-row items-center gap-2">
      {isReadOnly ? (
        <>
          <View className="flex-1">{description}</View>
          <Typography variant="cardTitle">{`× ${count}`}</Typography>
        </>
      ) : (
        <>
          <Touchable onPress={onOpen} className="min-h-11 flex-1 justify-center">
            {description}
          </Touchable>
          <Stepper
            label={label}
            min={previousCount === null ? 1 : 0}
            value={count}
            onChange={(value) =>
              write((transaction) => changeKeyCount(transaction, id, value - count))
            }
          />
        </>
      )}
    </Card>
  );
}
