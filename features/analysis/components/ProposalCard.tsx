import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, IconButton, Touchable, Typography } from '@/components/ui';
import {
  ConditionPicker,
  conditionTones,
  getConditionName,
  getConditionShortName,
} from '@/features/catalog';
import { useLanguage } from '@/hooks';
import type { Condition } from '@/services/database';
import { joinDetails } from '@/utils/format';

import { getLikelihood, type ProposalReview } from '../domain/proposals';

/** The existing values that accepting would replace or extend. */
function ExistingValues({ match }: { match: NonNullable<ProposalReview['match']> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { item, changes } = match;
  const replacedValues = joinDetails(
    changes.condition && item.condition && getConditionName(item.condition, language),
    changes.quantity !== undefined &&
      t('analysis.proposal.quantityValue', { quantity: item.quantity }),
  );
  return (
    <>
      {replacedValues !== '' && (
        <Typography variant="label" color="warning">
          {t('analysis.proposal.replaces', { values: replacedValues })}
        </Typography>
      )}
      {changes.description && item.description ? (
        <Typography variant="metadata">
          {t('analysis.proposal.extends', { description: item.description })}
        </Typography>
      ) : null}
    </>
  );
}

type Props = {
  review: ProposalReview;
  onAccept: () => unknown;
  onDiscard: () => unknown;
  onEdit: () => void;
  onConditionChange: (condition: Condition) => unknown;
};

export function ProposalCard({ review, onAccept, onDiscard, onEdit, onConditionChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { proposal, match } = review;
  const { name, condition } = proposal;
  const quantity = match ? (match.changes.quantity ?? match.item.quantity) : proposal.quantity;
  const keptCondition = condition ?? match?.item.condition;

  function getConditionLabel() {
    if (condition) return getConditionName(condition, language);
    const values = { condition: getConditionShortName(keptCondition ?? 'good', language) };
    return t(keptCondition ? 'analysis.proposal.unchanged' : 'analysis.proposal.toConfirm', values);
  }

  function getOriginLabel() {
    if (!match) return t(`analysis.proposal.${getLikelihood(proposal.confidence)}`);
    if (match.item.name === name) return t('analysis.proposal.completes');
    return t('analysis.proposal.completesNamed', { name: match.item.name });
  }

  return (
    <Card role="group" aria-label={name} className="pb-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Touchable
            aria-label={t('analysis.proposal.edit', { name })}
            onPress={onEdit}
            className="min-h-11 gap-0.5"
          >
            <View className="flex-row items-center gap-1.5">
              <Typography variant="cardTitle" className="shrink">
                {quantity > 1 ? `${name} × ${quantity}` : name}
              </Typography>
              <Icon name="create-outline" size={16} color="secondary" />
            </View>
            <Typography variant="metadata">{getOriginLabel()}</Typography>
          </Touchable>
          {proposal.description ? <Typography>{proposal.description}</Typography> : null}
          {match && <ExistingValues match={match} />}
          <Touchable
            aria-expanded={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
            className="min-h-11 max-w-full flex-row items-center gap-1 self-start"
          >
            <Badge
              label={getConditionLabel()}
              tone={condition ? conditionTones[condition] : 'neutral'}
            />
            <Icon name={isPickerOpen ? 'chevron-up' : 'chevron-down'} size={14} color="secondary" />
          </Touchable>
        </View>
        <IconButton
          icon="close"
          label={t('analysis.proposal.discard', { name })}
          onPress={onDiscard}
        />
        <IconButton
          variant="primary"
          icon="checkmark"
          label={t('analysis.proposal.accept', { name })}
          onPress={onAccept}
        />
      </View>
      {isPickerOpen && (
        <View className="pb-2">
          <ConditionPicker
            label={t('analysis.proposal.condition', { name })}
            value={condition}
            onChange={(pickedCondition) => {
              setIsPickerOpen(false);
              onConditionChange(pickedCondition);
            }}
          />
        </View>
      )}
    </Card>
  );
}
