import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, toneStyles, Touchable, Typography } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';

import type { Destination, ReviewEntry } from '../domain/reviewEntries';

const COLLAPSED_ENTRY_COUNT = 6;
const toneIcons = { danger: 'alert-circle', warning: 'warning' } as const;

type Props = { title: string; tone: keyof typeof toneIcons; entries: ReviewEntry[] };

/** Each entry opens the screen where it is fixed. */
export function ReviewEntryCard({ title, tone, entries }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  const { tint, border } = toneStyles[tone];
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const hiddenCount = entries.length - visibleEntries.length;
  const openDestination = (destination: Destination) =>
    destination[0] === 'ReportEditor'
      ? navigation.popTo(...destination)
      : navigation.navigate(...destination);

  return (
    <View
      className={`rounded-card border px-3 pb-1.5 pt-3 ${tint} ${tone === 'danger' ? border : 'border-transparent'}`}
    >
      <Typography variant="section">{title}</Typography>
      {visibleEntries.map((entry, index) => (
        <Touchable
          key={index}
          onPress={() => openDestination(entry.destination)}
          className="min-h-[52px] flex-row items-center gap-3 py-1.5"
        >
          <Icon name={toneIcons[tone]} color={tone} />
          <View className="flex-1">
            <Typography variant="cardTitle">{entry.title}</Typography>
            <Typography variant="metadata">{entry.hint}</Typography>
          </View>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('signing.review.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
