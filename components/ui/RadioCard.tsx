import { View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isChecked: boolean;
  onPress: () => void;
};

export function RadioCard({ title, subtitle, icon, isChecked, onPress }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`min-h-[56px] flex-row items-center gap-3 rounded-card border px-3 py-2 ${isChecked ? 'border-accent bg-tint' : 'border-border bg-card'}`}
    >
      {icon && <Icon name={icon} />}
      <View className="flex-1">
        <Typography variant="cardTitle">{title}</Typography>
        {subtitle ? <Typography variant="metadata">{subtitle}</Typography> : null}
      </View>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChecked ? 'accent' : 'secondary'}
      />
    </Touchable>
  );
}
