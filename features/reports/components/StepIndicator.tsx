import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Typography } from '@/components/ui';
import type { Report } from '@/services/database';

const steps = ['visit', 'review', 'signature', 'issue'] as const;
/** Four labels share one line. */
const MAX_FONT_SCALE = 1.2;

export type ReportStep = (typeof steps)[number] | 'complete';

export const stepsByStatus: Record<Report['status'], ReportStep> = {
  draft: 'visit',
  ready: 'signature',
  signed: 'issue',
  paid: 'issue',
  issued: 'complete',
};

function Connector({ isHidden, isReached }: { isHidden: boolean; isReached: boolean }) {
  const color = isReached ? 'bg-success' : 'bg-border';
  return <View className={`h-0.5 flex-1 ${isHidden ? 'bg-transparent' : color}`} />;
}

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
      {steps.map((step, index) => (
        <Step key={step} step={step} currentIndex={currentIndex} />
      ))}
    </View>
  );
}

function Step({ step, currentIndex }: { step: (typeof steps)[number]; currentIndex: number }) {
  const { t } = useTranslation();
  const index = steps.indexOf(step);
  const isCurrent = index === currentIndex;
  const isComplete = index < currentIndex;
  const upcomingClasses = isCurrent ? 'bg-primary' : 'border border-border';
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row items-center gap-1.5">
        <Connector isHidden={index === 0} isReached={isComplete || isCurrent} />
        <View
          className={`h-[26px] w-[26px] items-center justify-center rounded-full ${isComplete ? 'bg-success' : upcomingClasses}`}
        >
          {isComplete ? (
            <Icon name="checkmark" size={16} color="onAccent" />
          ) : (
            <Typography
              variant="badge"
              color={isCurrent ? 'onPrimary' : 'secondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {index + 1}
            </Typography>
          )}
        </View>
        <Connector isHidden={index === steps.length - 1} isReached={isComplete} />
      </View>
      <Typography
        variant={isCurrent ? 'label' : 'metadata'}
        color={isCurrent ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {t(`reports.steps.${step}`)}
      </Typography>
    </View>
  );
}
