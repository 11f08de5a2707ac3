import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Stepper, TextField, Typography } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/config/limits';
import { ConditionPicker } from '@/features/catalog';
import type { Proposal } from '@/services/database/schema/analysis';

type Props = {
  proposal: Proposal;
  onChange: (values: Partial<Proposal>) => unknown;
  onDone: () => void;
};

/** Stores each change in the proposal at once, so that closing the sheet loses nothing. */
export function ProposalEditor({ proposal, onChange, onDone }: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(proposal.name);
  const [description, setDescription] = useState(proposal.description);
  const isNameMissing = !name.trim();
  return (
    <Card borderTone="accent" className="gap-3">
      <TextField
        label={t('analysis.editor.name')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        error={isNameMissing ? t('common.validation.required') : undefined}
        onChangeText={(text) => {
          setName(text);
          if (text.trim()) onChange({ name: text.trim() });
        }}
      />
      <View className="flex-row items-center justify-between gap-3">
        <Typography variant="label" color="secondary" className="shrink">
          {t('analysis.editor.quantity')}
        </Typography>
        <Stepper
          label={t('analysis.editor.quantity')}
          value={proposal.quantity}
          onChange={(quantity) => onChange({ quantity, isQuantityEdited: true })}
        />
      </View>
      <ConditionPicker
        label={t('analysis.proposal.condition', { name: proposal.name })}
        value={proposal.condition}
        onChange={(condition) => onChange({ condition })}
      />
      <TextField
        multiline
        label={t('analysis.editor.description')}
        value={description}
        onChangeText={(text) => {
          setDescription(text);
          onChange({ description: text.trim() });
        }}
      />
      <Button isCompact label={t('common.done')} isDisabled={isNameMissing} onPress={onDone} />
    </Card>
  );
}
