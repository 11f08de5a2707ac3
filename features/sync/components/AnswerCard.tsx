import { View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { playSelectionHaptic } from '@/services/haptics';

import type { ConflictAnswer } from '../data/conflictQuestion';
import { markDifferences } from '../domain/differences';
import { formatEditTime } from './formatEditTime';

type Props = {
  answer: ConflictAnswer;
  /** Highlights the words that this text lacks. */
  comparedText?: string;
  isChecked: boolean;
  onPress: () => void;
};

export function AnswerCard({ answer, comparedText = answer.text, isChecked, onPress }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`min-h-[200px] flex-1 gap-2 rounded-card border p-3 ${isChecked ? 'border-accent bg-tint' : 'border-border bg-card'}`}
    >
      <View className="flex-row items-start gap-1">
        <Typography variant="cardTitle" className="flex-1 pt-0.5">
          {answer.title}
        </Typography>
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'accent' : 'secondary'}
        />
      </View>
      {answer.editedAt ? (
        <Typography variant="metadata">{formatEditTime(answer.editedAt)}</Typography>
      ) : null}
      <Typography>
        {markDifferences(answer.text, comparedText).map(({ text, isDifferent }, index) =>
          isDifferent ? (
            <Typography key={index} variant="cardTitle" color="warning">
              {text}
            </Typography>
          ) : (
            text
          ),
        )}
      </Typography>
    </Touchable>
  );
}
