import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import type { Tone } from './tones';
import { Typography } from './Typography';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, tone = 'accent', action, children }: Props) {
  return (
    <View className="my-auto w-full max-w-form items-center gap-2 self-center rounded-sheet border border-border bg-card px-5 pb-8 pt-6">
      <Illustration icon={icon} tone={tone} />
      <Typography variant="screenTitle" className="text-center">
        {title}
      </Typography>
      <Typography color="secondary" className="text-center">
        {message}
      </Typography>
      {action && (
        <View className="mt-3 min-w-40 max-w-full">
          <Button {...action} />
        </View>
      )}
      {children}
    </View>
  );
}
