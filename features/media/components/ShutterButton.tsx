import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui';

const coreClasses = {
  takePhoto: 'h-[60px] w-[60px] rounded-full bg-white',
  startRecording: 'h-[60px] w-[60px] rounded-full bg-red-600',
  stopRecording: 'h-[30px] w-[30px] rounded-md bg-red-600',
};

type Props = { action: keyof typeof coreClasses; isDisabled: boolean; onPress: () => unknown };

export function ShutterButton({ action, isDisabled, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`media.camera.${action}`)}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white"
    >
      <View className={coreClasses[action]} />
    </Touchable>
  );
}
