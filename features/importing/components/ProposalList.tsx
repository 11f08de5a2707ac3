import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, CardList, Typography } from '@/components/ui';
import { conditionTones, getConditionName } from '@/features/catalog';
import { meterUnits } from '@/features/reports';
import { useLanguage } from '@/hooks';
import type {
  ImportProposal,
  ProposedItem,
  ProposedKey,
  ProposedMeter,
  ProposedRoom,
} from '@/services/database/schema/importing';
import { formatNumber, joinDetails } from '@/utils/format';

import type { Matches } from '../domain/matching';
import { updateById, updateItems } from '../domain/proposal';
import { ProposalRow } from './ProposalRow';

type Props = {
  proposal: ImportProposal;
  matches: Matches;
  isMoveOut: boolean;
  header: ReactElement;
  onChange: (proposal: ImportProposal) => void;
  onEdit: (id: string) => void;
};

type ListEntry = { id: string; render: () => ReactElement };

export function ProposalList({ proposal, matches, isMoveOut, header, onChange, onEdit }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();

  function renderRoom({ id, name, items }: ProposedRoom) {
    const includedCount = items.filter((item) => item.isIncluded).length;
    const itemIds = items.map((item) => item.id);
    return (
      <ProposalRow
        isHeading
        title={name}
        details={joinDetails(
          t('importing.review.includedCount', { count: includedCount, total: items.length }),
          matches.rooms.has(id) && t('importing.review.existingRoom'),
        )}
        isIncluded={includedCount > 0}
        onToggle={(isIncluded) => onChange(updateItems(proposal, itemIds, { isIncluded }))}
        onEdit={() => onEdit(id)}
      />
    );
  }

  function renderItem({ id, name, quantity, condition, description, isIncluded }: ProposedItem) {
    return (
      <ProposalRow
        title={quantity > 1 ? `${name} × ${quantity}` : name}
        details={joinDetails(
          description,
          matches.items.has(id) && t('importing.review.existingItem'),
        )}
        badge={
          condition ? (
            <Badge label={getConditionName(condition, language)} tone={conditionTones[condition]} />
          ) : (
            <Badge label={t('importing.review.noCondition')} />
          )
        }
        isIncluded={isIncluded}
        onToggle={(isIncluded) => onChange(updateItems(proposal, [id], { isIncluded }))}
        onEdit={() => onEdit(id)}
      />
    );
  }

  function renderMeter(meter: ProposedMeter) {
    const readings = [meter.value, meter.offPeakValue]
      .filter((value) => value !== null)
      .map((value) => `${formatNumber(value)} ${meter.unit || meterUnits[meter.kind]}`);
    return (
      <ProposalRow
        title={t(`reports.meterKind.${meter.kind}`)}
        details={joinDetails(
          meter.status !== 'read' && t(`importing.review.meterStatus.${meter.status}`),
          ...readings,
          meter.meterNumber && t('importing.review.meterNumber', { number: meter.meterNumber }),
        )}
        isIncluded={meter.isIncluded}
        onToggle={(isIncluded) =>
          onChange({ ...proposal, meters: updateById(proposal.meters, meter.id, { isIncluded }) })
        }
        onEdit={() => onEdit(meter.id)}
      />
    );
  }

  function renderKey({ id, label, count, purpose, isIncluded }: ProposedKey) {
    return (
      <ProposalRow
        title={`${label} × ${count}`}
        details={purpose}
        isIncluded={isIncluded}
        onToggle={(isIncluded) =>
          onChange({ ...proposal, keys: updateById(proposal.keys, id, { isIncluded }) })
        }
        onEdit={() => onEdit(id)}
      />
    );
  }

  const entries = [
    ...proposal.rooms.flatMap((room) => [
      ...createEntries([room], renderRoom),
      ...createEntries(room.items, renderItem),
    ]),
    ...createSection(
      t('importing.review.meters'),
      t(isMoveOut ? 'importing.review.metersAtMoveOut' : 'importing.review.metersAtMoveIn'),
      createEntries(proposal.meters, renderMeter),
    ),
    ...createSection(t('importing.review.keys'), '', createEntries(proposal.keys, renderKey)),
  ];

  return (
    <CardList
      data={entries}
      renderItem={({ item }) => item.render()}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Separator}
    />
  );
}

function Separator() {
  return <View className="h-2" />;
}

function createEntries<Row extends { id: string }>(
  rows: Row[],
  renderRow: (row: Row) => ReactElement,
): ListEntry[] {
  return rows.map((row) => ({ id: row.id, render: () => renderRow(row) }));
}

function createSection(title: string, hint: string, entries: ListEntry[]): ListEntry[] {
  const render = () => (
    <View className="mt-4">
      <Typography variant="section">{title}</Typography>
      {hint ? <Typography variant="metadata">{hint}</Typography> : null}
    </View>
  );
  return entries.length > 0 ? [{ id: title, render }, ...entries] : [];
}
