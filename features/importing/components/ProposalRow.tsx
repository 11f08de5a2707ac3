import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { playSelectionHaptic } from '@/services/haptics';

type Props = {
  title: string;
  details: string;
  badge?: ReactNode;
  isHeading?: boolean;
  isIncluded: boolean;
  onToggle: (isIncluded: boolean) => void;
  onEdit: () => void;
};

/** A checkbox that accepts or discards a proposal, beside a button that edits it. */
export function ProposalRow({
  title,
  details,
  badge,
  isHeading,
  isIncluded,
  onToggle,
  onEdit,
}: Props) {
  const { t } = useTranslation();
  const container = isHeading
    ? 'mt-3 border-background bg-background'
    : `border-border ${isIncluded ? 'bg-card' : 'bg-background'}`;
  return (
    <View className={`flex-row rounded-card border ${container}`}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={title}
        onPress={() => {
          playSelectionHaptic();
          onToggle(!isIncluded);
        }}
        className="w-12 items-center justify-center"
      >
        <Icon
          name={isIncluded ? 'checkbox' : 'square-outline'}
          size={26}
          color={isIncluded ? 'accent' : 'secondary'}
        />
      </Touchable>
      <Touchable
        accessibilityHint={t('common.edit')}
        onPress={onEdit}
        className="min-h-[52px] flex-1 flex-row items-center gap-2 py-2 pr-3"
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Typography
              variant={isHeading ? 'section' : 'cardTitle'}
              color={isIncluded ? 'content' : 'secondary'}
              className="shrink"
            >
              {title}
            </Typography>
            {badge}
          </View>
          {details ? (
            <Typography variant="metadata" numberOfLines={3}>
              {details}
            </Typography>
          ) : null}
        </View>
        <Icon name="create-outline" size={18} color="secondary" />
      </Touchable>
    </View>
  );
}
