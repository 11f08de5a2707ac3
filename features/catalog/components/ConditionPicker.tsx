import { View } from 'react-native';

import {
  Badge,
  type TextColor,
  type Tone,
  toneStyles,
  Touchable,
  Typography,
} from '@/components/ui';
import { useLanguage } from '@/hooks';
import { type Condition, conditions } from '@/services/database';
import { playSelectionHaptic } from '@/services/haptics';

import { getConditionName, getConditionShortName } from '../domain/catalog';

export const conditionTones: Record<Condition, Tone> = {
  new: 'info',
  good: 'success',
  fair: 'warning',
  poor: 'poor',
  broken: 'danger',
};

export function ConditionBadge({ condition }: { condition: Condition }) {
  const label = getConditionName(condition, useLanguage());
  return (
    <View className="flex-row">
      <Badge label={label} tone={conditionTones[condition]} />
    </View>
  );
}

function getCheckedColor(condition: Condition): TextColor {
  return conditionTones[condition] === 'warning' ? 'onWarningFill' : 'onAccent';
}

type Props = {
  /** Names the group for screen readers, usually after the item. */
  label: string;
  value: Condition | null;
  onChange: (condition: Condition) => void;
};

export function ConditionPicker({ label, value, onChange }: Props) {
  const language = useLanguage();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-[3px]">
      {conditions.map((condition) => {
        const isChecked = condition === value;
        const { fill } = toneStyles[conditionTones[condition]];
        return (
          <Touchable
            key={condition}
            role="radio"
            aria-checked={isChecked}
            aria-label={getConditionName(condition, language)}

            onPress={() => {
              if (isChecked) return;
              playSelectionHaptic();
              onChange(condition);
            }}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-input border px-0.5 ${isChecked ? `${fill} border-transparent` : 'border-border bg-background'}`}
          >
            <Typography
              variant="badge"
              color={isChecked ? getCheckedColor(condition) : 'secondary'}
              className="min-w-[38px] text-center"
            >
              {getConditionShortName(condition, language)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
