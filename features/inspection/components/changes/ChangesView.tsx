import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  ListRow,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { useLiveQuery } from '@/hooks';
import { joinDetails } from '@/utils/format';

import { listReportItems } from '../../data/queries';
import { hasMoveInBaseline, isItemChanged } from '../../domain/comparison';
import { isItemAnswered } from '../../domain/itemChanges';
import { useReportProgress } from '../../hooks/useReportProgress';
import { KeyChangeBadge } from '../keys/KeyChangeBadge';
import { ContinueButton } from '../step/ContinueButton';
import type { StepViewProps } from '../step/types';
import { ChangedItemRow } from './ChangedItemRow';
import { ConsumptionRow } from './ConsumptionRow';

export function ChangesView({ report, variant, onOpenStep }: StepViewProps) {
  const { t } = useTranslation();
  const progress = useReportProgress(report.id);
  const items = useLiveQuery(['reportItems', report.id], (queries) =>
    listReportItems(queries, report.id),
  );
  if (!progress || !items) return <MissingRecordScreen record={undefined} />;

  const hasBaseline = hasMoveInBaseline(items);
  const changedItems = hasBaseline ? items.filter(isItemChanged) : [];
  const pendingCount = items.filter((item) => !isItemAnswered(item)).length;
  const areKeysCounted = report.status !== 'draft' || progress.keys.some((key) => key.count > 0);
  const meters = progress.meters.filter((meter) => meter.status !== 'none');

  return (
    <Screen
      header={
        <ScreenHeader
          variant={variant}
          title={t('inspection.steps.changes')}
          subtitle={t('inspection.changes.count', { count: changedItems.length })}
        />
      }
      footer={<ContinueButton report={report} onOpenStep={onOpenStep} />}
    >
      {!hasBaseline && <Banner message={t('inspection.changes.noBaseline')} />}
      {hasBaseline && pendingCount > 0 && (
        <Banner
          icon="hourglass-outline"
          message={t('inspection.changes.pending', { count: pendingCount })}
        />
      )}
      {hasBaseline && pendingCount === 0 && changedItems.length === 0 && (
        <Banner tone="success" icon="checkmark-circle" message={t('inspection.changes.none')} />
      )}
      {progress.rooms.map((room) => {
        const roomItems = changedItems.filter((item) => item.roomId === room.id);
        return (
          <Fragment key={room.id}>
            {roomItems.length > 0 && <SectionHeader title={room.name} />}
            {roomItems.map((item) => (
              <ChangedItemRow
                key={item.id}
                item={item}
                onPress={() => onOpenStep({ type: 'room', roomId: room.id, itemId: item.id })}
              />
            ))}
          </Fragment>
        );
      })}
      {progress.keys.length > 0 && <SectionHeader title={t('inspection.steps.keys')} />}
      {progress.keys.map((key) => (
        <ListRow
          key={key.id}
          icon="key-outline"
          title={key.label}
          subtitle={joinDetails(
            key.previousCount !== null &&
              t('inspection.moveIn.before', { text: key.previousCount }),
            t('inspection.moveIn.after', { text: key.count }),
          )}
          trailing={
            areKeysCounted ? (
              <KeyChangeBadge keyEntry={key} />
            ) : (
              <Badge label={t('inspection.editor.toCheck')} />
            )
          }
          onPress={() => onOpenStep({ type: 'keys' })}
        />
      ))}
      {meters.length > 0 && <SectionHeader title={t('inspection.changes.consumption')} />}
      {meters.map((meter) => (
        <ConsumptionRow
          key={meter.id}
          meter={meter}
          onPress={() => onOpenStep({ type: 'meters', meterId: meter.id })}
        />
      ))}
    </Screen>
  );
}
