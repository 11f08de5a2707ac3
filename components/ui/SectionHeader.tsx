import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Typography } from './Typography';

type Props = {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'accessibilityLabel'>;
};

export function SectionHeader({ title, action }: Props) {
  return (
    <View className="flex-row items-center justify-between gap-3 pt-1">
      <Typography variant="section" className="shrink">
        {title}
      </Typography>
      {action && <Button variant="text" className="-my-2.5 -mr-3" {...action} />}
    </View>
  );
}
