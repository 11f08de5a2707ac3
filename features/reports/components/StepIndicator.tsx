import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Typography } from '@/components/ui';

const steps = ['visit', 'review', 'signature', 'issue'] as const;

export type ReportStep = (typeof steps)[number] | 'complete';

export function StepIndicator({ currentStep }: { currentStep: ReportStep }) {
  const { t } = useTranslation();
  const currentIndex = currentStep === 'complete' ? steps.length : steps.indexOf(currentStep);
  const label =
    currentStep === 'complete'
      ? t('reports.steps.complete')
      : t('reports.steps.position', {
          number: currentIndex + 1,
          name: t(`reports.steps.${currentStep}`),
        });
  return (
    <View accessible role="img" aria-label={label} className="flex-row">
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        const upcomingClasses = isCurrent ? 'bg-primary' : 'border border-border';
        return (
          <View key={step} className="flex-1 items-center gap-1">
            <View
              className={`min-h-[26px] min-w-[26px] items-center justify-center rounded-full ${index < currentIndex ? 'bg-success' : upcomingClasses}`}
            >
              {index < currentIndex ? (
                <Icon name="checkmark" size={16} color="onAccent" />
              ) : (
                <Typography variant="badge" color={isCurrent ? 'onPrimary' : 'secondary'}>
                  {index + 1}
                </Typography>
              )}
            </View>
            <Typography
              variant={isCurrent ? 'label' : 'metadata'}
              color={isCurrent ? 'accent' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {t(`reports.steps.${step}`)}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}
