import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Typography } from '@/components/ui';

type Props = { index: number; count: number; onStep: (step: 1 | -1) => void; isVertical: boolean };

export function ViewerPager({ index, count, onStep, isVertical }: Props) {
  const { t } = useTranslation();
  return (
    <View
      className={`items-center justify-center gap-4 ${isVertical ? 'flex-col px-4' : 'flex-row py-1'}`}
    >
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('media.viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Typography variant="label" aria-live="polite">
        {t('media.viewer.position', { number: index + 1, total: count })}
      </Typography>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('media.viewer.next')}
        isDisabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
